# Personal financial advice, pensions and insurance.

- id: financial-adviser
  name: Financial adviser
  plural: financial advisers
  near: [wealth-manager]
  titles: [financial adviser, financial planner, certified financial planner, chartered financial planner, cfp, ifa, independent financial adviser, investment adviser, financial consultant, retirement planner, paraplanner, financial representative, mutual fund distributor, financial coach, vermögensberater, finanzberater, asesor financiero]
  areas: [financial planning, financial advice, retirement planning]
  at:
    - industries: [wealth-management]
      titles: [adviser, planner, partner, managing partner, principal, founder, associate, vice president]
  industries: [wealth-management]
  duty: plan people's savings, pensions and investments
  terms: [retirement, personal finances, pension transfer, 401k rollover, investment plan, superannuation, retirement income, roth ira, sipp, annuities, fee only, financial plan, college savings, retirement savings, cashflow modelling, series 65, investment advice, pension drawdown, tax efficient investing, saving for retirement, smsf, manage my money]
  buys: [financial planning software, investment platform]

- id: wealth-manager
  name: Wealth manager
  plural: wealth managers
  is: financial-adviser
  near: [family-office-investor]
  titles: [wealth manager, private banker, wealth adviser, private wealth adviser, private client adviser, wealth planner, wealth strategist, conseiller en gestion de patrimoine]
  areas: [wealth management, private banking, private wealth, wealth planning]
  at:
    - industries: [wealth-management]
      titles: [relationship manager, client adviser, portfolio manager, investment manager, investment director, managing director]
      areas: [private client]
    - { industries: [financial-services], areas: [wealth] }
  duty: manage money for wealthy families
  terms: [high net worth, discretionary portfolio, liquidity event, wealth transfer, concentrated stock, hnw, uhnw, hnwi, private clients, wealth preservation, lombard lending, wealth structuring, affluent families, tax loss harvesting, discretionary mandate, family wealth, sudden wealth, investable assets, intergenerational planning, bespoke portfolios]

- id: trust-officer
  name: Trust officer
  plural: trust officers
  near: [estates-lawyer, wealth-manager]
  titles: [trust officer, trust administrator, professional trustee, fiduciary officer, trust manager]
  areas: [trust administration, fiduciary services, trust services]
  duty: administer trusts and estates for families
  terms: [family trust, trust deed, estate settlement, executor, trust distributions, corporate trustee, fiduciary accounting, ctfa, offshore trust, settlor, irrevocable trust, trust beneficiaries, estate administration, discretionary trust, successor trustee, trust accounts, charitable trust, trust company, dynasty trust, letter of wishes]

- id: pensions-specialist
  name: Pensions specialist
  plural: pensions specialists
  near: [actuary, compensation-benefits]
  titles: [pensions specialist, pensions administrator, pensions consultant, retirement plan consultant, pension trustee]
  areas: [pensions, retirement plans, superannuation]
  duty: run and advise on workplace pension schemes
  terms: [defined benefit, defined contribution, auto enrolment, 401k, erisa, pension scheme, workplace pension, 403b, form 5500, plan sponsor, master trust, pension administration, scheme funding, bulk annuity, recordkeeper, nondiscrimination testing, lgps, provident fund, cash balance plan, pension de-risking]

- id: insurance-broker
  name: Insurance broker
  plural: insurance brokers
  near: [underwriter]
  titles: [insurance broker, insurance agent, insurance adviser, insurance producer, insurance consultant, account handler, reinsurance broker, life insurance agent, insurance sales agent, lic agent]
  areas: [insurance broking, commercial insurance, commercial lines, personal lines, insurance sales, bancassurance]
  at:
    - { industries: [insurance], titles: [broker, agent, producer, agency owner], areas: [broking] }
    - industries: [insurance-brokers]
      titles: [account executive, account manager, client executive, partner, principal, risk adviser]
  industries: [insurance, insurance-brokers]
  duty: find the right cover and negotiate its price
  leads: place major accounts and choose insurers
  terms: [liability insurance, professional indemnity, directors and officers, cyber insurance, policy renewal, workers compensation, business insurance, property and casualty, general liability, errors and omissions, d&o, insurance quotes, life insurance, home insurance, auto insurance, key person insurance, surety bond, placing risks, insurance cover, public liability, certificate of insurance, insurance renewal]
  buys: [agency management software]

- id: benefits-broker
  name: Benefits broker
  plural: benefits brokers
  is: insurance-broker
  near: [compensation-benefits]
  titles: [benefits broker, employee benefits consultant, benefits consultant, benefits adviser, health insurance broker, employee benefits broker]
  at:
    - { industries: [insurance-brokers], areas: [employee benefits, benefits] }
  duty: help employers choose health and benefit plans
  terms: [group health, open enrolment, self funded plan, group life, stop loss, group benefits, employee health insurance, level funded, ichra, voluntary benefits, dental and vision, private medical insurance, group income protection, benefits renewal, aca compliance, plan design, pharmacy benefits, group risk, benefits package, health plan quotes]

- id: underwriter
  name: Underwriter
  plural: underwriters
  near: [actuary, insurance-broker]
  titles: [underwriter, insurance underwriter, reinsurance underwriter, underwriting assistant]
  heads: [chief underwriting officer]
  areas: [underwriting]
  duty: decide which risks to insure and at what price
  leads: set risk appetite and grant underwriting authority
  terms: [risk selection, loss ratio, policy wording, binding authority, underwriting capacity, combined ratio, gross written premium, treaty reinsurance, facultative, excess and surplus, lloyds syndicate, cpcu, underwriting guidelines, broker submissions, specialty lines, delegated authority, mga, quote and bind, rating risks, underwriting appetite]
  buys: [underwriting software, risk data]

- id: actuary
  name: Actuary
  plural: actuaries
  near: [underwriter, risk-manager, statistician, pensions-specialist]
  titles: [actuary, actuarial analyst, pricing actuary, consulting actuary, catastrophe modeller, actuarial consultant, aktuar, actuaire]
  heads: [chief actuary, appointed actuary]
  areas: [actuarial, reserving, catastrophe modelling]
  duty: put a price on long-term and uncertain risks
  terms: [mortality table, solvency ii, ifrs 17, loss reserves, capital modelling, ibnr, ratemaking, chain ladder, experience study, longevity risk, fcas, ifoa, actuarial valuation, embedded value, pension liabilities, glm pricing, lapse rates, loss triangles, cat modelling, morbidity rates]
  buys: [actuarial software]

- id: claims
  name: Claims specialist
  plural: claims specialists
  near: [underwriter]
  titles: [claims specialist, claims adjuster, loss adjuster, adjuster, claims handler, claims examiner, loss assessor, public adjuster, insurance assessor]
  heads: [chief claims officer]
  areas: [claims, insurance claims]
  industries: [insurance]
  duty: investigate and settle insurance claims
  leads: run claims and choose its systems and suppliers
  terms: [insurance claim, first notice of loss, subrogation, damage assessment, claim settlement, fnol, xactimate, claims handling, bodily injury claims, property claims, motor claims, total loss, claims leakage, coverage determination, catastrophe claims, third party administrator, proof of loss, loss adjusting, storm damage claim, claims reserves]
  buys: [claims software, repair services, fraud detection]
