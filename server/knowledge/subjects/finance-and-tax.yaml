# Loans, instruments, accounting matters, taxes and insurance lines.
- name: small business loans
  terms: [sba, sba loan, sba 7a, sba 504, small business loan, small business lending, sme lending, business loan, british business bank, start up loan, preferred lender, sba lender]
- name: working capital finance
  terms: [invoice factoring, factoring, invoice finance, invoice discounting, asset-based lending, receivables finance, purchase order financing, supply chain finance, inventory financing, borrowing base, working capital facility, merchant cash advance]
- name: equipment finance
  terms: [equipment finance, equipment leasing, asset finance, hire purchase, equipment loan, vendor finance, sale and leaseback, finance lease, machinery finance, captive finance, equipment financing, fleet leasing]
- name: trade finance
  terms: [trade finance, letter of credit, export finance, export credit, exim, documentary collection, forfaiting, ucp 600, ukef, trade credit insurance, bank guarantee, pre-export finance]
- name: project finance
  terms: [project finance, non-recourse, tax equity, infrastructure finance, public-private partnership, financial close, infrastructure debt, pfi, concession agreement, tifia, project financing, infrastructure fund]
- name: private credit
  terms: [private credit, direct lending, mezzanine debt, unitranche, leveraged finance, syndicated loan, private debt, leveraged loan, sponsor finance, acquisition finance, second lien, subordinated debt]
- name: securitisation
  terms: [securitization, structured finance, asset-backed securities, rmbs, cmbs, warehouse facility, collateralized loan obligation, forward flow, mortgage-backed, structured credit, covered bond, warehouse line]
- name: municipal finance
  terms: [municipal bond, muni, public finance, tax-exempt bond, tax increment financing, bond counsel, revenue bond, general obligation, bond measure, gfoa, gasb, municipal advisor]
- name: community finance
  terms: [cdfi, microfinance, microloan, financial inclusion, community reinvestment act, community development finance, nmtc, underbanked, unbanked, microcredit, savings group, community lending]
- name: property loans
  terms: [construction loan, bridging loan, bridge loan, development finance, hard money, commercial mortgage, cre lending, dscr loan, construction financing, real estate debt, agency lending, bridging finance]
- name: home loans
  terms: [home loan, first-time buyer, first-time homebuyer, fha loan, va loan, remortgage, jumbo loan, heloc, nmls, residential mortgage, reverse mortgage, equity release, mortgage origination]
- name: consumer credit
  terms: [consumer lending, bnpl, credit scoring, credit bureau, fico, auto loan, personal loan, credit card issuing, credit decisioning, point-of-sale financing, subprime, klarna]
- name: debt collection
  terms: [debt collection, debt recovery, credit control, overdue invoice, unpaid invoice, fdcpa, non-performing loan, arrears, dunning, late payment, bad debt, order to cash]
- name: card payments
  terms: [merchant acquiring, payment processing, payment gateway, interchange fee, chargeback, payfac, card acquiring, payment orchestration, 3d secure, emv, merchant services, card scheme]
- name: money transfer
  terms: [cross-border payments, remittance, money transfer, mobile money, m-pesa, iso 20022, sepa, fednow, real-time payments, correspondent banking, swift payments, nacha]
- name: embedded banking
  terms: [embedded finance, banking-as-a-service, open banking, psd2, sponsor bank, neobank, core banking, temenos, mambu, challenger bank, card issuing, digital banking]
- name: financial licences
  terms: [money transmitter license, e-money license, fca authorization, bank charter, banking license, broker-dealer registration, bitlicense, payment institution, regulatory sandbox, de novo bank, afsl, ria registration]
- name: money laundering controls
  terms: [aml, anti-money laundering, kyc, financial crime, transaction monitoring, bank secrecy act, mlro, acams, suspicious activity report, fincen, customer due diligence, kyb, money laundering]
- name: fraud
  terms: [fraud prevention, fraud detection, forensic accounting, fraud investigation, certified fraud examiner, embezzlement, asset tracing, account takeover, anti-fraud, counter fraud, payment fraud, acfe]
- name: bank capital and risk
  terms: [basel, ccar, icaap, cecl, ifrs 9, model risk, credit risk modeling, liquidity risk, asset liability management, frtb, capital adequacy, prudential regulation]
- name: corporate treasury
  terms: [treasury management, cash management, cash pooling, kyriba, liquidity management, cash forecasting, corporate treasury, cash flow forecast, in-house bank, debt covenant, revolving credit facility, cashflow]
- name: financial modelling
  terms: [financial modeling, financial model, fp&a, three-statement model, rolling forecast, anaplan, adaptive insights, unit economics, variance analysis, budgeting and forecasting, scenario modeling, financial projections]
- name: business valuation
  terms: [business valuation, fairness opinion, purchase price allocation, discounted cash flow, dcf, company valuation, goodwill impairment, business appraisal, value my business, nacva, ebitda multiple, intangible asset valuation]
- name: financial reporting
  terms: [ifrs, us gaap, revenue recognition, asc 606, asc 842, sec reporting, 10-q, technical accounting, statutory accounts, frs 102, lease accounting, group consolidation]
- name: internal controls
  terms: [sarbanes-oxley, sox compliance, sox 404, internal controls, internal audit, coso, itgc, icfr, audit readiness, material weakness, first audit, pcaob]
- name: small business books
  terms: [quickbooks, xero, bookkeeping, myob, freshbooks, bank reconciliation, sage 50, freeagent, proadvisor, catch-up bookkeeping, making tax digital, zoho books]
- name: research tax credits
  terms: [r&d tax credit, r&d tax relief, r&d tax, sr&ed, section 174, patent box, rdec, r&d claim, research credit, r&d incentive, section 41, innovation tax relief]
- name: international tax
  terms: [international tax, transfer pricing, cross-border tax, beps, pillar two, tax treaty, permanent establishment, gilti, withholding tax, double taxation, subpart f, tax structuring]
- name: expatriate tax
  terms: [expat tax, expatriate tax, fatca, fbar, non-dom, tax residency, global mobility, tax equalization, foreign earned income, dual national, americans abroad, shadow payroll]
- name: sales taxes
  terms: [sales tax, vat, gst, indirect tax, economic nexus, avalara, use tax, excise duty, value added tax, taxjar, e-invoicing, multistate tax]
- name: tax disputes
  terms: [irs audit, tax controversy, tax dispute, hmrc investigation, tax investigation, offer in compromise, tax court, back taxes, tax resolution, voluntary disclosure, tax lien, hmrc enquiry]
- name: property tax reliefs
  terms: [1031 exchange, cost segregation, opportunity zone, capital allowances, stamp duty, property tax appeal, bonus depreciation, sdlt, business rates, like-kind exchange, delaware statutory trust, tax abatement]
- name: retirement planning
  terms: [retirement planning, 401k, roth ira, annuity, sipp, retirement income, pension drawdown, smsf, superannuation, 403b, ira rollover, retirement savings]
- name: pension schemes
  terms: [defined benefit, erisa, pension scheme, pension risk transfer, liability-driven investment, auto-enrolment, pension trustee, defined contribution, master trust, lgps, plan sponsor, bulk annuity]
- name: private wealth
  terms: [high-net-worth, hnw, uhnw, ultra-high-net-worth, private banking, private client, multi-family office, liquidity event, generational wealth, wealth preservation, wealthy families, hnwi]
- name: islamic finance
  terms: [islamic finance, islamic banking, sukuk, takaful, sharia-compliant, shariah, murabaha, ijara, aaoifi, halal investing, zakat, waqf]
- name: green finance
  terms: [green bond, sustainable finance, sustainability-linked loan, climate finance, sfdr, eu taxonomy, green bank, transition finance, esg investing, responsible investment, c-pace, green loan]
- name: professional liability cover
  terms: [professional indemnity, errors and omissions, e&o, d&o, directors and officers, cyber insurance, financial lines, professional liability, management liability, epli, warranty and indemnity, malpractice insurance]
- name: catastrophe cover
  terms: [catastrophe modeling, cat bond, parametric insurance, flood insurance, property catastrophe, insurance-linked securities, nat cat, treaty reinsurance, retrocession, business interruption, wildfire insurance, catastrophe risk]
- name: specialty insurance
  terms: [lloyd's market, managing general agent, coverholder, surplus lines, captive insurance, delegated authority, london market, marine insurance, cargo insurance, fronting carrier, risk retention group, specialty insurance]
- name: surety
  terms: [surety, surety bond, performance bond, bid bond, payment bond, bonding capacity, builders risk, construction insurance, ocip, contractor bond, wrap-up insurance, subcontractor default]
- name: employee benefits
  terms: [employee benefits, group health, self-funded plan, stop-loss insurance, open enrollment, benefits broker, ichra, voluntary benefits, health savings account, benefits administration, group life, private medical insurance]
- name: tax returns
  terms: [tax return, tax preparation, self assessment tax, enrolled agent, tax filing, s corp, schedule c, form 1040, quarterly taxes, personal tax, tax preparer, corporation tax]
- name: charity accounts
  terms: [fund accounting, nonprofit accounting, charity accounts, sorp, single audit, uniform guidance, restricted funds, nonprofit audit, independent examination, grant accounting, nonprofit finance, charity finance]
- name: contractor accounts
  terms: [job costing, construction accounting, wip schedule, retainage, certified payroll, prevailing wage, davis-bacon, construction industry scheme, percentage of completion, aia billing, lien waiver, ccifp]
- name: fund operations
  terms: [fund administration, nav calculation, capital call, transfer agency, carried interest, prime brokerage, trade settlement, middle office, investran, depositary, securities lending, post-trade]
- name: deal diligence
  terms: [due diligence, financial due diligence, commercial due diligence, technical due diligence, transaction services, data room, vendor due diligence, quality of earnings, transaction advisory, deal advisory, working capital peg, qoe report]
- name: life cover
  terms: [life insurance, term life, whole life, key person insurance, income protection, disability insurance, critical illness cover, universal life, final expense, life assurance, key man, mdrt]
- name: actuarial work
  terms: [actuarial, loss reserving, solvency ii, ifrs 17, ratemaking, mortality modeling, casualty actuary, longevity risk, actuary, ibnr, loss ratio, capital modeling]
- name: business insurance
  terms: [general liability, commercial lines, public liability, commercial insurance, business insurance, employers liability, commercial auto, umbrella liability, business owners policy, property and casualty, fleet insurance, cpcu]
- name: student finance
  terms: [student loan, student debt, 529 plan, college savings, loan forgiveness, income share agreement, pslf, tuition financing, education loan, tuition reimbursement, scholarship fund, bursary]
- name: economic forecasting
  terms: [macroeconomics, monetary policy, central bank, economic forecasting, inflation, fiscal policy, economic outlook, global macro, yield curve, macro strategy, economic commentary, recession]
- name: development finance institutions
  terms: [multilateral development bank, concessional finance, frontier markets, emerging markets, sovereign lending, political risk insurance, green climate fund, official development assistance, development bank, ebrd, proparco, development finance institution]
