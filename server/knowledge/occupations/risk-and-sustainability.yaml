# Compliance, risk, financial crime and sustainability.

- id: compliance
  name: Compliance officer
  plural: compliance officers
  near: [risk-manager, regulatory-lawyer, privacy, in-house-counsel]
  titles: [compliance officer, compliance consultant, ethics officer]
  heads: [chief compliance officer, chief ethics and compliance officer]
  areas: [compliance, regulatory compliance, ethics and compliance, risk and compliance, corporate compliance, business integrity]
  at:
    - { industries: [financial-services], heads: [cco], areas: [regulatory affairs, regulatory, conduct] }
  duty: keep the business within laws and regulations
  leads: own compliance and answer to regulators
  terms: [compliance programme, regulatory exam, code of conduct, anti bribery, fca authorisation, finra, whistleblowing, compliance monitoring, regulatory reporting, fcpa, conflicts of interest, consumer duty, smcr, mifid, compliance testing, regulatory change, compliance training, compliance audit, ccep, trade surveillance, compliance policies, regulatory filings, fair lending]
  buys: [compliance software, compliance training, regtech]

- id: financial-crime
  name: Anti-money laundering specialist
  plural: anti-money laundering specialists
  is: compliance
  near: [fraud]
  titles: [anti-money laundering specialist, mlro, money laundering reporting officer, bsa officer, aml analyst, kyc analyst, aml investigator]
  areas: [aml, anti-money laundering, financial crime, kyc, sanctions, transaction monitoring, customer due diligence, fincrime]
  duty: screen customers and report suspicious money
  leads: own anti-laundering controls and their vendors
  terms: [suspicious activity report, sanctions screening, know your customer, acams, bank secrecy act, money laundering, enhanced due diligence, pep screening, ofac, kyb, terrorist financing, cams, fincen, adverse media, beneficial ownership, actimize, sar filing, source of funds, fatf, chainalysis]
  buys: [identity verification, transaction monitoring software, sanctions screening]

- id: fraud
  name: Fraud specialist
  plural: fraud specialists
  near: [financial-crime, risk-manager]
  titles: [fraud specialist, fraud investigator, fraud examiner]
  areas: [fraud, fraud prevention, counter fraud, fraud risk, fraud operations]
  duty: spot and stop fraudulent transactions
  leads: set fraud controls and choose detection tools
  terms: [chargeback, account takeover, identity theft, fraud rules, payment scams, fraud detection, card fraud, payment fraud, synthetic identity, first party fraud, money mule, fraud losses, fraud investigation, app fraud, device fingerprinting, fraud models, insurance fraud, application fraud, scam prevention, fraud ring]
  buys: [fraud detection, identity verification]

- id: risk-manager
  name: Risk manager
  plural: risk managers
  near: [compliance, internal-auditor]
  titles: [risk manager, risk officer, risk consultant, insurance manager]
  heads: [chief risk officer]
  areas: [risk, risk management, enterprise risk, operational risk, market risk, model risk, third party risk, risk and insurance, risk advisory]
  at:
    - { industries: [banking, insurance, investment, lending, capital-markets], heads: [cro] }
  duty: measure what could go wrong and limit the damage
  leads: set risk limits and report on them to the board
  terms: [risk register, risk appetite, stress testing, basel, value at risk, risk framework, erm, rcsa, key risk indicators, iso 31000, frm, icaap, second line, risk reporting, risk mitigation, liquidity risk, risk committee, risk controls, captive insurance, risk heat map, risk governance]
  buys: [risk management software, business insurance]

- id: business-continuity
  name: Business continuity manager
  plural: business continuity managers
  near: [risk-manager, emergency-manager]
  titles: [business continuity manager, resilience manager]
  areas: [business continuity, operational resilience, crisis management, business resilience]
  duty: plan how to keep working through a disruption
  terms: [iso 22301, business impact analysis, tabletop exercise, disaster recovery, continuity plan, bcp, bcm, recovery time objective, cbcp, crisis exercise, contingency planning, pandemic planning, impact tolerance, continuity of operations, recovery plan, crisis team, resilience testing, alternate site, call tree, disruption planning]
  buys: [mass notification software]

- id: trade-compliance
  name: Trade compliance specialist
  plural: trade compliance specialists
  is: compliance
  near: [trade-lawyer, customs-broker]
  titles: [trade compliance specialist, export control officer]
  areas: [trade compliance, export control, export compliance, import compliance, customs compliance, global trade]
  duty: keep imports and exports within trade rules
  terms: [itar, tariff classification, export licence, rules of origin, dual use, eccn, hs codes, hts classification, denied party screening, duty drawback, customs valuation, ear99, deemed export, ctpat, free trade agreement, foreign trade zone, country of origin, cbam, import duty, customs audit]
  buys: [trade compliance software, customs brokerage]

- id: sustainability
  name: Sustainability manager
  plural: sustainability managers
  near: [carbon-specialist, corporate-giving, environmental-scientist]
  titles: [sustainability manager, sustainability consultant, esg consultant, esg analyst]
  heads: [chief sustainability officer, chief impact officer]
  areas: [sustainability, esg, sustainable development, circular economy, responsible sourcing, ethical trade, responsible business, responsible investment, sustainable finance, corporate sustainability, rse]
  duty: cut and report an organisation's footprint
  leads: set climate targets and choose how to meet them
  terms: [csrd, esg reporting, b corp, science based targets, scope 3, net zero, materiality assessment, sustainability report, gri, tcfd, sasb, issb, ecovadis, cdp disclosure, double materiality, sbti, sustainability strategy, carbon footprint, eu taxonomy, zero waste, sustainable sourcing, esg ratings, sfdr, climate targets]
  buys: [carbon accounting software, carbon credits, renewable energy, sustainable packaging, esg software, recycling services]

- id: carbon-specialist
  name: Carbon specialist
  plural: carbon specialists
  is: sustainability
  near: [energy-manager]
  titles: [carbon specialist, carbon accountant, carbon consultant, lca practitioner, lca analyst, climate consultant]
  areas: [carbon, decarbonisation, net zero, carbon markets, carbon accounting, climate, climate change, climate risk, life cycle assessment]
  duty: measure emissions and plan how to cut them
  terms: [greenhouse gas protocol, carbon footprint, carbon credits, emissions inventory, transition plan, ghg protocol, scope 1, scope 2, scope 3, emission factors, carbon offsets, verra, simapro, embodied carbon, environmental product declaration, carbon removal, iso 14064, emissions trading, carbon neutral, emissions reduction]
