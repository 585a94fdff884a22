# Financial services: banks, lenders, insurers, investors and markets.
- id: financial-services
  name: Financial services
  one: a financial services firm
  field: financial services
  names: [financial services, financial institution, finance industry, finance sector, financial sector, finserv, bfsi, finance and insurance, wall street]
  cues: [financial, financial services, financiera, finanz, financiere]
  hints: [finance, capital, trust, money]
  terms: [kyc, anti money laundering, credit risk, interest rate, financial regulation, underwriting, deposit, loan, financial product, financial inclusion]
  buyers: [compliance, it, operations]

- id: banking
  name: Banking
  parent: financial-services
  one: a bank or similar institution
  field: banking
  near: [lending]
  names: [banking, bank, retail bank, commercial bank, community bank, commercial banking, retail banking, building society, savings institution, regional bank]
  cues: [bank, banking, bancorp, bancshares, banco, banque, banca, bankasi, building society, savings and loan, sparkasse, volksbank, raiffeisenbank, sparebank, bank and trust]
  hints: [savings, trust, federal]
  terms: [checking account, current account, savings account, deposit, overdraft, business loan, line of credit, core banking, trade finance, treasury management, branch network, sba loan]
  buyers: [it, compliance, operations, procurement]

- id: credit-unions
  name: Credit unions
  parent: banking
  one: a credit union
  field: member-owned banking
  near: [lending]
  names: [credit unions, cooperative bank, mutual bank, financial cooperative]
  cues: [credit union, fcu, federal credit union, sacco, caisse populaire, cooperativa de credito]
  hints: [cu, members]
  terms: [share account, share draft, member lending, auto loan, ncua, field of membership, cuso, shared branching, member deposit, share certificate]
  buyers: [it, operations, compliance]

- id: investment-banking
  name: Investment banking
  parent: banking
  one: an investment bank or deal adviser
  field: investment banking
  near: [capital-markets, private-equity]
  names: [investment banking, investment bank, m and a advisory, m and a firm, merchant bank, boutique bank, corporate finance advisory, business brokerage, bulge bracket]
  cues: [investment bank, investment banking, corporate finance, capital advisors, merchant bank, business brokers, mergers and acquisitions, m and a]
  hints: [advisory, capital, partners]
  terms: [mergers and acquisitions, ipo, sell side, buy side, fairness opinion, leveraged finance, private placement, debt capital markets, equity capital markets, pitch book, business sale]

- id: lending
  name: Lending
  parent: financial-services
  one: a lender
  field: lending
  near: [banking, fintech]
  names: [lending, consumer finance, consumer lending, business lending, commercial finance, asset finance, equipment finance, microfinance, private credit, specialty finance, nbfc, cdfi, loan company, credit intermediation]
  cues: [lending, loans, microfinance, asset finance, equipment finance, commercial finance, auto finance, factoring, loan fund, kredit, credito, finance company]
  hints: [finance, funding, credit, leasing, capital]
  terms: [invoice finance, working capital loan, personal loan, merchant cash advance, equipment lease, bridging loan, venture debt, loan origination, credit scoring, debt collection, student loan, revenue based financing]
  buyers: [compliance, operations]

- id: mortgages
  name: Mortgages
  parent: lending
  one: a mortgage lender or broker
  field: mortgage lending
  near: [banking, estate-agencies]
  names: [mortgages, mortgage lender, mortgage company, mortgage brokerage, home lending, home loan, loan brokers, housing finance]
  cues: [mortgage, home loans, home lending, housing finance, hypotheek, hipotecaria]
  hints: [lending, funding]
  terms: [refinance, remortgage, home equity, fha loan, buy to let, first time buyer, mortgage servicing, pre approval, fixed rate, down payment]

- id: fintech
  name: Fintech
  parent: financial-services
  one: a fintech company
  field: financial technology
  near: [banking, software]
  names: [fintech, financial technology, fin tech, neobank, digital bank, challenger bank, regtech, wealthtech, embedded finance, financial software]
  cues: [fintech, financial technology, financial software, neobank]
  hints: [fi, money, wallet, cash, fin]
  terms: [open banking, banking as a service, robo advisor, expense management, corporate card, budgeting app, buy now pay later, trading app, identity verification, digital wallet, personal finance app]
  buyers: [engineering-leader, compliance, product-manager]

- id: payments
  name: Payments
  parent: fintech
  one: a payments company
  field: payments
  near: [banking]
  names: [payments, payment processor, payment processing, payment provider, card network, merchant services, merchant acquirer, money transfer, remittances, paytech]
  cues: [payments, pay, merchant services, remit, money transfer, pagos, pagamentos]
  hints: [card, wallet, checkout]
  terms: [payment gateway, card issuing, point of sale, chargeback, interchange, cross border payment, ach, direct debit, pci dss, mobile money, card terminal, payout]
  buyers: [engineering-leader, compliance]

- id: insurtech
  name: Insurtech
  parent: fintech
  one: an insurance technology company
  field: insurance technology
  near: [insurance]
  names: [insurtech, insuretech, insurance technology, insurance software, digital insurer]
  cues: [insurtech, insurance technology, insurance software]
  hints: [insure, cover, claims]
  terms: [embedded insurance, claims automation, policy administration, usage based insurance, parametric insurance, telematics, digital underwriting, quote and bind, rating engine, pay per mile]

- id: insurance
  name: Insurance
  parent: financial-services
  one: an insurance business
  field: insurance
  near: [insurtech]
  names: [insurance, insurer, insurance company, insurance carrier, life insurance, property and casualty, general insurance, insurance industry]
  cues: [insurance, assurance, casualty, indemnity, underwriters, underwriting, versicherung, seguros, assicurazioni, verzekeringen, forsikring, sigorta, mutual life, life and annuity, surety]
  hints: [mutual, life, risk, claims]
  terms: [policyholder, underwriting, claims handling, annuity, actuarial, liability cover, workers compensation, loss adjusting, auto insurance, home insurance, loss ratio, professional indemnity]
  buyers: [it, operations, compliance]

- id: insurance-brokers
  name: Insurance brokers
  parent: insurance
  one: an insurance broker or agency
  field: insurance broking
  names: [insurance brokers, insurance brokerage, insurance agency, insurance broking, insurance agencies and brokerages, benefits broker]
  cues: [insurance brokers, insurance brokerage, insurance agency, insurance services, insurance associates, risk advisors, versicherungsmakler, correduria]
  hints: [risk, benefits, brokers]
  terms: [commercial lines, personal lines, policy renewal, employee benefits, certificate of insurance, directors and officers, business insurance, cyber insurance, surplus lines, risk placement]

- id: health-insurance
  name: Health insurance
  parent: insurance
  one: a health insurer
  field: health insurance
  near: [healthcare]
  names: [health insurance, health insurer, health plan, payer, payor, managed care, medical insurance, medical scheme, health fund, pharmacy benefit manager]
  cues: [health plan, health insurance, blue cross, blue shield, krankenkasse, medical scheme, health fund, mutuelle, healthplan]
  hints: [health, benefits]
  terms: [medicare advantage, medicaid, prior authorization, provider network, utilization management, claims adjudication, hedis, formulary, value based care, open enrollment]

- id: reinsurance
  name: Reinsurance
  parent: insurance
  one: a reinsurer
  field: reinsurance
  names: [reinsurance, reinsurer, reinsurance company, reinsurance carrier]
  cues: [reinsurance, ruckversicherung, reaseguros, reassurance]
  hints: [re, syndicate]
  terms: [treaty reinsurance, facultative, catastrophe bond, retrocession, excess of loss, quota share, catastrophe model, cedant, insurance linked securities, natural catastrophe]

- id: investment
  name: Investment firms
  parent: financial-services
  one: an investment firm
  field: investing
  near: [wealth-management]
  names: [investment firms, investment company, investment fund, investment industry, funds and trusts, venture capital and private equity, venture capital and private equity principals, alternative investments]
  cues: [capital, investments, investors, capital partners, capital group, inversiones, investissement, beteiligungen, invest]
  hints: [fund, partners, holdings, equity]
  terms: [portfolio company, due diligence, limited partner, general partner, deal flow, assets under management, fund administration, carried interest, co investment, investment committee]
  buyers: [investor, finance, operations]

- id: venture-capital
  name: Venture capital
  parent: investment
  one: a venture capital firm
  field: venture investing
  near: [angel-groups, accelerators]
  names: [venture capital, vc firm, vc fund, venture fund, venture firm, venture capital firm, seed fund, corporate venture capital, cvc, micro vc]
  cues: [ventures, vc, venture capital, venture partners, venture fund, seed fund, seed capital, seed partners]
  hints: [capital, seed, fund, partners]
  terms: [pre seed, seed round, series a, series b, term sheet, cap table, safe note, convertible note, early stage, lead investor, follow on]

- id: angel-groups
  name: Angel groups
  parent: investment
  one: an angel investor group
  field: angel investing
  near: [venture-capital, accelerators]
  names: [angel groups, angel network, angel syndicate, angel fund, business angel network]
  cues: [angel network, angel investors, business angels, angel group, angel fund, angel syndicate, angel capital, angel investment]
  hints: [angels, syndicate]
  terms: [pre seed, angel round, seis, eis, safe note, convertible note, pitch night, accredited investor, spv, first check]

- id: accelerators
  name: Accelerators
  parent: investment
  one: a startup accelerator or incubator
  field: backing early startups
  near: [venture-capital, angel-groups]
  names: [accelerators, startup accelerator, incubator, startup incubator, venture studio, startup studio, venture builder, startup hub]
  cues: [accelerator, incubator, venture studio, startup studio, venture builder, startup hub, innovation hub, incubateur, incubadora]
  hints: [startup, launchpad, labs, hub]
  terms: [demo day, cohort, pre seed, startup mentoring, founder program, entrepreneur in residence, pitch practice, spinout, incubation, pitch competition]

- id: private-equity
  name: Private equity
  parent: investment
  one: a private equity firm
  field: private equity
  near: [investment-banking, family-offices]
  names: [private equity, pe firm, pe fund, private equity firm, buyout firm, buyout fund, growth equity, search fund, independent sponsor]
  cues: [private equity, equity partners, growth equity, buyout, private capital, equity group, growth partners]
  hints: [capital, partners, equity, holdings]
  terms: [leveraged buyout, lbo, management buyout, add on acquisition, roll up, ebitda, value creation plan, carve out, lower middle market, recapitalization]

- id: family-offices
  name: Family offices
  parent: investment
  one: a family office
  field: investing family wealth
  near: [wealth-management, private-equity]
  names: [family offices, single family office, multi family office, family investment office]
  cues: [family office, family investments, family holdings, family capital, private office]
  hints: [holdings, family]
  terms: [generational wealth, direct investment, family governance, ultra high net worth, wealth preservation, family trust, co investment, principal family, patient capital, next generation wealth]

- id: hedge-funds
  name: Hedge funds
  parent: investment
  one: a hedge fund
  field: hedge fund investing
  near: [asset-management, capital-markets]
  names: [hedge funds, quant fund, macro fund, multi strategy fund]
  cues: [hedge fund, global macro, quantitative strategies]
  hints: [capital management, alpha, quant, macro]
  terms: [long short, global macro, arbitrage, systematic trading, prime brokerage, event driven, short selling, managed futures, market neutral, activist investing]

- id: asset-management
  name: Asset management
  parent: investment
  one: an asset manager
  field: asset management
  near: [wealth-management, hedge-funds]
  names: [asset management, investment management, fund management, fund house, mutual fund company, asset management firm]
  cues: [asset management, investment management, capital management, fund management, asset managers, investment managers, mutual fund, global investors, fund managers]
  hints: [funds, advisors, asset]
  terms: [mutual fund, etf, index fund, fixed income, equities, ucits, portfolio construction, institutional mandate, multi asset, fund distribution]

- id: pension-funds
  name: Pension funds and endowments
  parent: investment
  one: a pension, endowment or sovereign fund
  field: institutional investing
  near: [asset-management]
  names: [pension funds and endowments, pension fund, pension plan, pension scheme, superannuation, super fund, endowment, sovereign wealth fund, retirement system, asset owner]
  cues: [pension, retirement system, superannuation, retirement fund, provident fund, pensioenfonds, pensionskasse, investment authority, endowment fund, investment board, sovereign fund]
  hints: [super, retirement, endowment]
  terms: [defined benefit, defined contribution, asset allocation, manager selection, liability driven investment, fund commitment, limited partner, funded status, emerging manager, pension trustee]
  buyers: [institutional-investor]

- id: impact-investing
  name: Impact investing
  parent: investment
  one: an impact investor
  field: impact investing
  near: [venture-capital, foundations]
  names: [impact investing, impact fund, impact investment, social investment, development finance, development finance institution, sustainable finance, social finance]
  cues: [impact fund, impact capital, impact ventures, impact investing, impact investments, impact partners, social investment, social finance, development finance]
  hints: [impact]
  terms: [blended finance, impact measurement, social impact bond, catalytic capital, gender lens, green bond, double bottom line, concessional finance, social enterprise, theory of change]

- id: real-estate-investment
  name: Real estate investment
  parent: investment
  one: a real estate investor
  field: real estate investing
  near: [commercial-property, property-development]
  names: [real estate investment, reit, real estate investment trust, property investment, real estate fund, property fund, real estate private equity]
  cues: [reit, real estate capital, real estate investment, property investment, realty capital, realty trust, property trust, real estate partners, property fund]
  hints: [equities, properties, capital]
  terms: [cap rate, net operating income, multifamily, value add, "1031 exchange", property syndication, rental portfolio, sale and leaseback, build to rent, core plus]

- id: wealth-management
  name: Wealth management
  parent: financial-services
  one: a wealth management firm
  field: wealth management
  near: [asset-management, family-offices]
  names: [wealth management, private banking, private bank, financial planning firm, financial advisory firm, ria, registered investment adviser, investment advice, private wealth]
  cues: [wealth, wealth management, financial planning, financial advisors, financial planners, private bank, investment advisors, retirement planning, private wealth, vermogensverwaltung]
  hints: [financial, advisors, fiduciary]
  terms: [retirement planning, estate planning, high net worth, "401k", ira, isa, fee only, financial plan, inheritance tax, discretionary portfolio]
  buyers: [compliance, operations]

- id: capital-markets
  name: Capital markets
  parent: financial-services
  one: a trading, exchange or market services firm
  field: the financial markets
  near: [investment-banking, hedge-funds]
  names: [capital markets, stock exchange, broker dealer, stockbroking, trading firm, market maker, prop trading, proprietary trading, securities and commodity exchanges, rating agency, securities firm]
  cues: [stock exchange, capital markets, stockbrokers, stockbroking, securities llc, securities inc, bourse, borse, bolsa, forex, clearing house]
  hints: [securities, markets, trading, exchange, clearing]
  terms: [derivatives, market making, clearing and settlement, foreign exchange, bond trading, market data, credit rating, high frequency trading, order book, equity research, custody]
  buyers: [it, compliance]
