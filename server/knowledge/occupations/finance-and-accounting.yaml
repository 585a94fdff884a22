# Corporate finance, accounting, audit and tax.

- id: finance
  name: Finance leader
  plural: finance leaders
  near: [accountant]
  titles: [finance leader, finance manager, financial manager, finance officer, finance professional, financial director, fd, bursar, kaufmännischer leiter, directeur financier, directeur administratif et financier, director financiero, finanzleiter, daf, responsable financier, gerente financiero, finance executive]
  heads: [cfo, chief financial officer, chief finance officer, finance director, chief financial and operating officer]
  areas: [finance, finance and administration, finance and operations, finance operations, financial management, group finance, finance transformation]
  duty: manage budgets, cash and financial reporting
  leads: control the budget and approve major spending
  terms: [budgeting, cash flow, financial controls, board reporting, runway, working capital, finance function, finance team, financial strategy, annual budget, cash runway, burn rate, capital allocation, financial leadership, lender relations, banking covenants, financial oversight, statutory reporting, debt financing, margin improvement, financial operations]
  buys: [accounting software, erp, expense management, audit services, business banking, business insurance, corporate cards, billing software, payroll services, tax advice, spend management, planning software]

- id: fractional-cfo
  name: Fractional CFO
  plural: fractional CFOs
  is: finance
  near: [accountant, controller, financial-planning-analysis]
  titles: [fractional cfo, part-time cfo, virtual cfo, outsourced cfo, interim cfo, portfolio cfo, fractional finance director, part-time finance director, portfolio fd, fractional fd, virtual fd, vcfo, fractional controller, consulting cfo]
  duty: lead finance part-time for growing companies
  terms: [financial model, cash flow forecast, investor reporting, fundraising preparation, unit economics, cfo services, outsourced finance, startup finance, burn rate, cash runway, 13 week cashflow, board pack, investor ready, saas metrics, finance setup, exit readiness, kpi pack, fractional finance, cash flow management, cfo advisory]

- id: controller
  name: Financial controller
  plural: financial controllers
  is: finance
  near: [accountant]
  titles: [financial controller, controller, comptroller, finance controller, corporate controller, group controller, assistant controller]
  heads: [chief accounting officer]
  areas: [financial control, controllership, financial reporting, sec reporting, technical accounting]
  duty: close the books and keep financial controls tight
  leads: own the accounts and choose finance systems
  terms: [month end close, consolidation, gaap, ifrs, revenue recognition, audit preparation, monthly close, financial close process, asc 606, asc 842, intercompany, balance sheet reconciliation, statutory accounts, blackline, floqast, 10-k, accounting policies, chart of accounts, year end audit, closing the books, group reporting]
  buys: [accounting software, close management software, expense management, invoice automation]

- id: financial-planning-analysis
  name: Financial analyst
  plural: financial analysts
  is: finance
  titles: [financial analyst, finance analyst, fp&a analyst, finance business partner, business controller, budget analyst, commercial analyst, financial modeller, contrôleur de gestion]
  areas: [fp&a, fpa, financial planning and analysis, strategic finance, commercial finance, corporate finance, controlling, budget, business finance, contrôle de gestion]
  duty: build the budgets and forecasts leaders rely on
  leads: run budgeting and judge spending requests
  terms: [financial model, financial modelling, forecasting, variance analysis, unit economics, anaplan, rolling forecast, budget vs actuals, annual operating plan, headcount planning, adaptive insights, hyperion, three statement model, scenario modelling, management reporting, reforecast, opex, margin analysis, revenue forecast, budgeting and forecasting, finance partnering]
  buys: [planning software, budgeting software]

- id: treasury
  name: Treasurer
  plural: treasurers
  is: finance
  titles: [treasurer, group treasurer, corporate treasurer, cash manager]
  areas: [treasury, cash management, liquidity, asset liability management]
  duty: manage cash, debt and currency risk
  leads: choose the company's banks and how it borrows
  terms: [fx hedging, cash pooling, credit facility, liquidity forecast, bank relationships, cash positioning, kyriba, interest rate hedging, currency risk, commercial paper, debt management, cash forecasting, hedge accounting, bank guarantee, intercompany loans, in-house bank, money market, covenant compliance, fx exposure, surplus cash]
  buys: [treasury software, foreign exchange, business banking]

- id: investor-relations
  name: Investor relations manager
  plural: investor relations managers
  near: [finance, public-relations, placement-agent]
  titles: [investor relations manager, investor relations officer, head of ir, ir manager, ir director, director of ir]
  areas: [investor relations, shareholder relations, lp relations, investor services]
  duty: keep shareholders and backers informed
  terms: [earnings call, investor roadshow, annual report, equity story, investor update, capital markets day, investor day, earnings release, analyst consensus, shareholder engagement, investor presentation, investor targeting, non-deal roadshow, reg fd, lp reporting, quarterly results, shareholder letter, activist defence, perception study, investor communications]
  buys: [investor relations software, annual report design]

- id: accountant
  name: Accountant
  plural: accountants
  near: [bookkeeper, finance]
  titles: [accountant, cpa, accounts executive, accounts manager, accounts officer, certified public accountant, chartered accountant, certified accountant, management accountant, financial accountant, cost accountant, fund accountant, project accountant, acca, expert comptable, comptable, contador, commercialista, contadora, contabilista, boekhouder, revisor, bilanzbuchhalter, aca, fcca, head of accounts, articled assistant]
  areas: [accounting, accountancy, general ledger, business services and outsourcing, comptabilité, contabilidad, rechnungswesen]
  at:
    - industries: [accounting-firms]
      titles: [partner, managing partner, principal, director, manager, associate, founder, practitioner, client manager, ca]
  industries: [accounting-firms]
  duty: prepare accounts and keep the numbers right
  leads: sign off accounts and advise on the numbers
  terms: [year end accounts, financial statements, tax return, reconciliation, management accounts, small business accounts, annual accounts, journal entries, accruals, trial balance, statutory accounts, self assessment, icaew, cima, corporation tax, fixed assets, month end, accounts preparation, balance sheet, do my taxes, business taxes, cost accounting, aicpa]
  buys: [accounting software, practice management software, tax software]

- id: bookkeeper
  name: Bookkeeper
  plural: bookkeepers
  near: [accountant, accounts-payable, payroll]
  titles: [bookkeeper, book keeper, accounts assistant, accounts clerk, accounting clerk, accounting technician, accounts administrator, finance assistant, bas agent, buchhalter, buchhalterin]
  areas: [bookkeeping, buchhaltung]
  duty: record transactions and reconcile the books
  terms: [quickbooks, xero, bank reconciliation, invoicing, vat return, myob, doing the books, keeping the books, catch up bookkeeping, sage 50, tally erp, freshbooks, dext, aat, petty cash, categorising transactions, double entry, bas lodgement, proadvisor, sales ledger, monthly books, zoho books]
  buys: [bookkeeping software, receipt capture]

- id: accounts-payable
  name: Accounts payable specialist
  plural: accounts payable specialists
  near: [bookkeeper, controller]
  titles: [accounts payable specialist, ap clerk, ap specialist, ap manager, purchase ledger clerk, creditors clerk]
  areas: [accounts payable, purchase ledger, procure to pay, payables]
  duty: check and pay suppliers' invoices
  terms: [invoice processing, three way match, payment run, supplier statements, expense claims, vendor payments, supplier invoices, invoice approval, invoice coding, po matching, bill.com, tipalti, vendor master, 1099 filing, cheque run, aged creditors, paying suppliers, vendor reconciliation, duplicate payments, bacs run]
  buys: [invoice automation, payment software]

- id: credit-control
  name: Credit controller
  plural: credit controllers
  near: [bookkeeper, controller]
  titles: [credit controller, debt collector, collections agent, collections specialist, collections officer, billing specialist, debtors clerk, credit manager, ar specialist, ar clerk, collections manager, collections analyst]
  areas: [accounts receivable, credit control, credit and collections, billing, order to cash, debt recovery, receivables]
  duty: bill customers and chase what they owe
  terms: [unpaid invoice, late payment, debt collection, days sales outstanding, dunning, aged debt, chasing payments, overdue invoices, cash application, credit limits, bad debt, dso, aged debtors, cash collection, payment plans, sales ledger, chasing invoices, delinquent accounts, credit checks, arrears]
  buys: [billing software, credit reports, collections software]

- id: payroll
  name: Payroll specialist
  plural: payroll specialists
  near: [bookkeeper, compensation-benefits, human-resources, accountant]
  titles: [payroll specialist, payroll administrator, payroll clerk, payroll officer, payroll accountant, wages clerk]
  areas: [payroll, global payroll, payroll and benefits, nómina, paie, lohnbuchhaltung]
  duty: pay staff correctly and on time
  leads: run payroll and choose its provider
  terms: [paye, payslip, payroll tax, pay run, withholding, adp, running payroll, payroll processing, w-2, p60, p45, garnishments, multi state payroll, paychex, paylocity, statutory pay, payroll compliance, timesheets, national insurance, gross to net, salary processing, auto enrolment]
  buys: [payroll software, payroll services, time and attendance]

- id: auditor
  name: Auditor
  plural: auditors
  is: accountant
  near: [internal-auditor]
  titles: [auditor, external auditor, statutory auditor, audit partner, wirtschaftsprüfer, commissaire aux comptes]
  areas: [audit, external audit, audit and assurance]
  at:
    - { industries: [accounting-firms], areas: [assurance] }
  duty: test whether accounts give a true picture
  leads: sign audit opinions and lead client audits
  terms: [statutory audit, financial audit, audit opinion, materiality, audited accounts, audit fieldwork, substantive testing, pcaob, audit engagement, audit report, going concern, working papers, single audit, independent examination, audited financials, audit sampling, year end audit, auditing standards, review engagement, management letter]

- id: internal-auditor
  name: Internal auditor
  plural: internal auditors
  near: [auditor, risk-manager, compliance]
  titles: [internal auditor]
  heads: [chief audit executive, chief internal auditor, inspector general]
  areas: [internal audit, internal controls, sox, sox compliance]
  duty: test a company's controls from the inside
  leads: report on controls to the board
  terms: [sarbanes oxley, control testing, coso, audit plan, audit findings, iia, risk based audit, control environment, sox 404, icfr, segregation of duties, operational audit, control deficiencies, auditboard, third line, control walkthroughs, audit universe, assurance reviews, control framework, audit committee reporting]
  buys: [audit software]

- id: tax-adviser
  name: Tax adviser
  plural: tax advisers
  is: accountant
  near: [tax-lawyer]
  titles: [tax adviser, tax accountant, tax consultant, tax partner, tax preparer, tax agent, tax practitioner, enrolled agent, chartered tax adviser, steuerberater, fiscaliste]
  areas: [tax, taxation, corporate tax, international tax, indirect tax, personal tax, vat, gst, transfer pricing, r&d tax, expat tax, state and local tax, direct tax, tax reporting]
  duty: plan and file taxes within the rules
  leads: set tax strategy and handle the tax authority
  terms: [tax planning, tax return, r&d tax credit, capital gains, sales tax, cross border tax, tax relief, tax filing, tax compliance, tax provision, self assessment, irs, hmrc, corporation tax, income tax, tax deductions, asc 740, state tax, tax residency, double taxation, pillar two, vat registration, tax advice, cost segregation, do my taxes]
  buys: [tax software]

- id: forensic-accountant
  name: Forensic accountant
  plural: forensic accountants
  is: accountant
  near: [fraud, valuation]
  titles: [forensic accountant, forensic auditor, certified fraud examiner]
  areas: [forensic accounting, forensic services, litigation support]
  duty: trace money and quantify losses in disputes
  terms: [asset tracing, embezzlement, expert witness, loss quantification, financial investigation, fraud investigation, cfe, economic damages, hidden assets, lost profits, misappropriation, funds tracing, financial statement fraud, quantum report, ponzi scheme, forensic audit, proceeds of crime, damages calculation, employee theft, lifestyle analysis]

- id: valuation
  name: Business valuer
  plural: business valuers
  near: [accountant, investment-banker, business-broker]
  titles: [business valuer, business appraiser, valuation analyst, business valuation expert]
  areas: [business valuation, transaction services, transaction advisory, financial due diligence, deal advisory]
  at:
    - { industries: [accounting-firms, consulting], areas: [valuation, deals] }
  duty: work out what a business is really worth
  terms: [409a, quality of earnings, discounted cash flow, company valuation, due diligence, purchase price allocation, dcf, fair value, goodwill impairment, intangible assets, valuation report, enterprise value, ebitda multiple, qoe, vendor due diligence, value my business, share valuation, fair market value, working capital peg, esop valuation, valuation multiples]

- id: insolvency-practitioner
  name: Insolvency practitioner
  plural: insolvency practitioners
  near: [insolvency-lawyer, accountant]
  titles: [insolvency practitioner, liquidator, turnaround consultant, restructuring adviser, bankruptcy trustee, business rescue practitioner, turnaround director]
  heads: [chief restructuring officer]
  areas: [restructuring, insolvency, business recovery, corporate recovery]
  duty: rescue or wind up companies that cannot pay
  terms: [liquidation, creditors, business turnaround, voluntary arrangement, receivership, financial distress, company administration, pre-pack, winding up, creditor negotiation, distressed business, debt restructuring, chapter 11, wind down, insolvent, voluntary liquidation, turnaround plan, 13 week cashflow, business rescue, closing a company, independent business review]
