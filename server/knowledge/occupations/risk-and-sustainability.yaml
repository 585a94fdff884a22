# Compliance, risk, financial crime and sustainability.

- id: compliance
  name: Compliance officer
  plural: compliance officers
  near: [risk-manager, regulatory-lawyer, privacy]
  titles: [compliance officer, compliance consultant, ethics officer]
  heads: [chief compliance officer, chief ethics and compliance officer]
  areas: [compliance, regulatory compliance, ethics and compliance, risk and compliance, corporate compliance, business integrity]
  at:
    - { industries: [financial-services], heads: [cco], areas: [regulatory affairs, regulatory, conduct] }
  duty: keep the business within laws and regulations
  leads: own compliance and answer to regulators
  terms: [compliance programme, regulatory exam, code of conduct, anti bribery, fca authorisation, finra, whistleblowing]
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
  terms: [suspicious activity report, sanctions screening, know your customer, acams, bank secrecy act]
  buys: [identity verification, transaction monitoring software, sanctions screening]

- id: fraud
  name: Fraud specialist
  plural: fraud specialists
  near: [financial-crime, risk-manager]
  titles: [fraud specialist, fraud investigator, fraud examiner]
  areas: [fraud, fraud prevention, counter fraud, fraud risk, fraud operations]
  duty: spot and stop fraudulent transactions
  leads: set fraud controls and choose detection tools
  terms: [chargeback, account takeover, identity theft, fraud rules, payment scams]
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
  terms: [risk register, risk appetite, stress testing, basel, value at risk, risk framework]
  buys: [risk management software, business insurance]

- id: business-continuity
  name: Business continuity manager
  plural: business continuity managers
  near: [risk-manager]
  titles: [business continuity manager, resilience manager]
  areas: [business continuity, operational resilience, crisis management, business resilience]
  duty: plan how to keep working through a disruption
  terms: [iso 22301, business impact analysis, tabletop exercise, disaster recovery, continuity plan]
  buys: [mass notification software]

- id: trade-compliance
  name: Trade compliance specialist
  plural: trade compliance specialists
  is: compliance
  near: [trade-lawyer]
  titles: [trade compliance specialist, export control officer]
  areas: [trade compliance, export control, export compliance, import compliance, customs compliance, global trade]
  duty: keep imports and exports within trade rules
  terms: [itar, tariff classification, export licence, rules of origin, dual use]

- id: sustainability
  name: Sustainability manager
  plural: sustainability managers
  near: [carbon-specialist, corporate-giving]
  titles: [sustainability manager, sustainability consultant, esg consultant, esg analyst]
  heads: [chief sustainability officer, chief impact officer]
  areas: [sustainability, esg, sustainable development, circular economy, responsible sourcing, ethical trade, responsible business, responsible investment, sustainable finance, corporate sustainability]
  duty: cut and report an organisation's footprint
  leads: set climate targets and choose how to meet them
  terms: [csrd, esg reporting, b corp, science based targets, scope 3, net zero, materiality assessment]
  buys: [carbon accounting software, carbon credits, renewable energy, sustainable packaging, esg software, recycling services]

- id: carbon-specialist
  name: Carbon specialist
  plural: carbon specialists
  is: sustainability
  titles: [carbon specialist, carbon accountant, carbon consultant, lca practitioner, lca analyst, climate consultant]
  areas: [carbon, decarbonisation, net zero, carbon markets, carbon accounting, climate, climate change, climate risk, life cycle assessment]
  duty: measure emissions and plan how to cut them
  terms: [greenhouse gas protocol, carbon footprint, carbon credits, emissions inventory, transition plan]
