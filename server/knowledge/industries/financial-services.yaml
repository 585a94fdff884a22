# Financial services: banks, lenders, insurers, investors and markets.
- id: financial-services
  name: Financial services
  one: a financial services firm
  field: financial services
  names: [financial services, financial institution, finance industry, finance sector, financial sector, finserv, bfsi, finance and insurance, wall street, financial firm, financial company, finance company, financial services firm]
  cues: [financial, financial services, financiera, finanz, financiere]
  hints: [finance, capital, trust, money]
  terms: [kyc, anti money laundering, credit risk, interest rate, financial regulation, loan, financial product, financial inclusion, aml, know your customer, basel, consumer duty, regulatory capital, financial crime, sanctions screening, credit card, savings product, financial literacy, unbanked, underbanked, money management, personal finance, financial wellbeing, fraud prevention, stress testing, liquidity risk, financial markets, regulatory reporting, fiduciary, escrow, trust services, corporate trust, foreign currency, islamic finance, financial advice, customer due diligence, prudential regulation, credit report]
  buyers: [compliance, it, operations]

- id: banking
  name: Banking
  parent: financial-services
  one: a bank or similar institution
  field: banking
  near: [lending]
  names: [banking, bank, retail bank, commercial bank, community bank, commercial banking, retail banking, building society, savings institution, regional bank, high street bank, savings bank, corporate bank, business bank, thrift bank, bank holding company]
  cues: [bank, banking, bancorp, bancshares, banco, banque, banca, bankasi, building society, savings and loan, sparkasse, volksbank, raiffeisenbank, sparebank, bank and trust]
  hints: [savings, trust, federal]
  terms: [checking account, current account, savings account, deposit, overdraft, business loan, line of credit, core banking, trade finance, treasury management, branch network, sba loan, business banking, corporate banking, mobile banking, online banking, bank account, bank branch, teller, atm, debit card, certificate of deposit, term deposit, cash management, wire transfer, commercial loan, commercial lending, syndicated loan, correspondent banking, net interest margin, loan book, fdic, transaction banking, relationship banking, account opening, revolving credit, bank guarantee, safe deposit, bank charter, money market account, construction loan]
  buyers: [it, compliance, operations, procurement]

- id: credit-unions
  name: Credit unions
  parent: banking
  one: a credit union
  field: member-owned banking
  near: [lending]
  names: [credit unions, cooperative bank, mutual bank, financial cooperative, member owned bank, community credit union]
  cues: [credit union, fcu, federal credit union, sacco, caisse populaire, cooperativa de credito]
  hints: [cu, members]
  terms: [share account, share draft, member lending, auto loan, ncua, field of membership, cuso, shared branching, member deposit, share certificate, member owned, member services, membership eligibility, common bond, member business loan, payday alternative loan, indirect lending, share savings, member dividend, payroll deduction savings, select employee group, supervisory committee, credit union league, cooperative banking, member growth, credit builder loan, share insurance, corporate credit union, low income designation, member branch, financial counseling, holiday club account]
  buyers: [it, operations, compliance]

- id: investment-banking
  name: Investment banking
  parent: banking
  one: an investment bank or deal adviser
  field: investment banking
  near: [capital-markets, private-equity]
  names: [investment banking, investment bank, m and a advisory, m and a firm, merchant bank, boutique bank, corporate finance advisory, business brokerage, bulge bracket, m and a boutique, advisory boutique, corporate finance firm, m and a advisor, placement agency]
  cues: [investment bank, investment banking, corporate finance, capital advisors, merchant bank, business brokers, mergers and acquisitions, m and a]
  hints: [advisory, capital, partners]
  terms: [mergers and acquisitions, ipo, sell side, buy side, fairness opinion, leveraged finance, private placement, debt capital markets, equity capital markets, pitch book, business sale, m and a, capital raising, equity raise, debt advisory, restructuring advisory, initial public offering, spac, bookrunner, roadshow, rights issue, bond issuance, high yield, information memorandum, deal origination, sale process, divestiture, takeover, tender offer, exit planning, business valuation, sell my business, sell my company, strategic buyer, deal advisory, convertible bond, league table, auction process, letter of intent, middle market deals]

- id: lending
  name: Lending
  parent: financial-services
  one: a lender
  field: lending
  near: [banking, fintech]
  names: [lending, consumer finance, consumer lending, business lending, commercial finance, asset finance, equipment finance, microfinance, private credit, specialty finance, nbfc, cdfi, loan company, credit intermediation, lender, online lender, alternative lender, non bank lender, direct lender, leasing company, factoring company, collection agency, debt fund, credit fund, credit and lending, lending and investments, community lender]
  cues: [lending, loans, microfinance, asset finance, equipment finance, commercial finance, auto finance, factoring, loan fund, kredit, credito, finance company]
  hints: [finance, funding, credit, leasing, capital]
  terms: [invoice finance, working capital loan, personal loan, merchant cash advance, equipment lease, bridging loan, venture debt, loan origination, credit scoring, debt collection, student loan, revenue based financing, small business loan, term loan, microloan, invoice factoring, invoice discounting, asset based lending, purchase order financing, inventory financing, equipment financing, hire purchase, auto loan, car finance, installment loan, payday loan, peer to peer lending, debt consolidation, loan servicing, loan underwriting, mezzanine, unitranche, hard money, bridge loan, credit facility, debt financing, secured loan, unsecured loan, borrower, debt recovery, supply chain finance]
  buyers: [compliance, operations]

- id: mortgages
  name: Mortgages
  parent: lending
  one: a mortgage lender or broker
  field: mortgage lending
  near: [banking, estate-agencies]
  names: [mortgages, mortgage lender, mortgage company, mortgage brokerage, home lending, home loan, loan brokers, housing finance, mortgage bank, mortgage servicer, home lender]
  cues: [mortgage, home loans, home lending, housing finance, hypotheek, hipotecaria]
  hints: [lending, funding]
  terms: [refinance, remortgage, home equity, fha loan, buy to let, first time buyer, mortgage servicing, pre approval, fixed rate, down payment, mortgage rate, mortgage application, mortgage origination, mortgage advice, va loan, jumbo loan, conforming loan, reverse mortgage, equity release, heloc, adjustable rate, loan to value, second charge, self build mortgage, commercial mortgage, mortgage backed, foreclosure, loan modification, rate lock, escrow account, agreement in principle, home financing, homebuyer, non qm, offset mortgage, mortgage underwriting, cash out refinance, mortgage insurance, conventional loan]

- id: fintech
  name: Fintech
  parent: financial-services
  one: a fintech company
  field: financial technology
  near: [banking, software]
  names: [fintech, financial technology, fin tech, neobank, digital bank, challenger bank, regtech, wealthtech, embedded finance, financial software, fintech startup, banking software, banking and exchange, consumer fintech, finance app, lending platform, banking platform]
  cues: [fintech, financial technology, financial software, neobank]
  hints: [fi, money, wallet, cash, fin]
  terms: [open banking, banking as a service, robo advisor, expense management, corporate card, budgeting app, buy now pay later, trading app, identity verification, digital wallet, personal finance app, bnpl, account aggregation, bank api, core banking software, savings app, investing app, fractional shares, money app, digital lending, credit decisioning, transaction monitoring, fraud detection, kyb, digital onboarding, virtual card, prepaid card, accounts payable automation, treasury software, cap table software, crowdfunding, equity crowdfunding, credit builder, psd2, sponsor bank, ledger api, e money, financial data api, reconciliation software, tax filing app]
  buyers: [engineering-leader, compliance, product-manager]

- id: payments
  name: Payments
  parent: fintech
  one: a payments company
  field: payments
  near: [banking]
  names: [payments, payment processor, payment processing, payment provider, card network, merchant services, merchant acquirer, money transfer, remittances, paytech, payments company, payment platform, payment service provider, psp, payment facilitator, transaction processing]
  cues: [payments, pay, merchant services, remit, money transfer, pagos, pagamentos]
  hints: [card, wallet, checkout]
  terms: [payment gateway, card issuing, point of sale, chargeback, interchange, cross border payment, ach, direct debit, pci dss, mobile money, card terminal, payout, card processing, card payments, online payments, mobile payments, contactless, real time payments, instant payments, payment orchestration, merchant account, pos terminal, recurring billing, payment link, qr payment, tap to pay, sepa, upi, fednow, bill payment, b2b payments, international transfer, currency exchange, payment rails, card scheme, payment fraud, processing fees, payfac, gift card, account to account]
  buyers: [engineering-leader, compliance]

- id: insurtech
  name: Insurtech
  parent: fintech
  one: an insurance technology company
  field: insurance technology
  near: [insurance]
  names: [insurtech, insuretech, insurance technology, insurance software, digital insurer, insurance platform, insurance startup]
  cues: [insurtech, insurance technology, insurance software]
  hints: [insure, cover, claims]
  terms: [embedded insurance, claims automation, policy administration, usage based insurance, parametric insurance, telematics, digital underwriting, quote and bind, rating engine, pay per mile, claims software, underwriting software, insurance api, insurance comparison, online insurance, on demand insurance, microinsurance, digital claims, first notice of loss, fnol, claims fraud detection, automated underwriting, risk scoring, agency management system, broker portal, digital mga, instant quote, policy management, submission intake, damage assessment, insurance marketplace, pricing engine, insurance distribution, insurance data, claims triage, bordereaux, connected insurance, insurance app]

- id: insurance
  name: Insurance
  parent: financial-services
  one: an insurance business
  field: insurance
  near: [insurtech]
  names: [insurance, insurer, insurance company, insurance carrier, life insurance, property and casualty, general insurance, insurance industry, life insurer, mutual insurer, p and c, managing general agent, mga, claims adjusting actuarial services, insurance and employee benefit funds, insurance firm, specialty insurer]
  cues: [insurance, assurance, casualty, indemnity, underwriters, underwriting, versicherung, seguros, assicurazioni, verzekeringen, forsikring, sigorta, mutual life, life and annuity, surety]
  hints: [mutual, life, risk, claims]
  terms: [policyholder, underwriting, claims handling, annuity, actuarial, liability cover, workers compensation, loss adjusting, auto insurance, home insurance, loss ratio, professional indemnity, insurance policy, insurance premium, deductible, term life, whole life, disability insurance, income protection, critical illness, property insurance, motor insurance, car insurance, pet insurance, crop insurance, marine insurance, flood insurance, general liability, public liability, errors and omissions, surety bond, combined ratio, subrogation, claims reserve, solvency ii, captive insurance, insurance claim, renters insurance, commercial insurance, business interruption, third party administrator]
  buyers: [it, operations, compliance]

- id: insurance-brokers
  name: Insurance brokers
  parent: insurance
  one: an insurance broker or agency
  field: insurance broking
  near: [insurtech]
  names: [insurance brokers, insurance brokerage, insurance agency, insurance broking, insurance agencies and brokerages, benefits broker, insurance intermediary, benefits consultancy, broking firm, lloyds broker]
  cues: [insurance brokers, insurance brokerage, insurance agency, insurance services, insurance associates, risk advisors, versicherungsmakler, correduria]
  hints: [risk, benefits, brokers]
  terms: [commercial lines, personal lines, policy renewal, employee benefits, certificate of insurance, directors and officers, business insurance, cyber insurance, surplus lines, risk placement, insurance quote, insurance placement, group benefits, benefits consulting, group health plan, key person insurance, fleet insurance, contractor insurance, landlord insurance, wholesale broking, broker of record, book of business, claims advocacy, coverage review, umbrella policy, premium finance, trade credit insurance, high value home, d and o, product liability insurance, employers liability, risk transfer, independent agent, carrier appointment, insurance renewal, insurance program, liability insurance, insurance cover]

- id: health-insurance
  name: Health insurance
  parent: insurance
  one: a health insurer
  field: health insurance
  near: [healthcare]
  names: [health insurance, health insurer, health plan, payer, payor, managed care, medical insurance, medical scheme, health fund, pharmacy benefit manager, hmo, pbm, medicaid plan, sickness fund, private medical insurer]
  cues: [health plan, health insurance, blue cross, blue shield, krankenkasse, medical scheme, health fund, mutuelle, healthplan]
  hints: [health, benefits]
  terms: [medicare advantage, medicaid, prior authorization, provider network, utilization management, claims adjudication, hedis, formulary, value based care, open enrollment, medicare, ppo, member enrollment, risk adjustment, star ratings, medical loss ratio, self funded plan, stop loss, health savings account, dental plan, vision plan, in network, out of pocket, explanation of benefits, payer contract, capitation, accountable care, care management, health coverage, health benefits, aca marketplace, medigap, part d, dual eligible, payment integrity, provider credentialing, private medical insurance, covered lives, ichra]

- id: reinsurance
  name: Reinsurance
  parent: insurance
  one: a reinsurer
  field: reinsurance
  names: [reinsurance, reinsurer, reinsurance company, reinsurance carrier]
  cues: [reinsurance, ruckversicherung, reaseguros, reassurance]
  hints: [re, syndicate]
  terms: [treaty reinsurance, facultative, catastrophe bond, retrocession, excess of loss, quota share, catastrophe model, cedant, insurance linked securities, natural catastrophe, reinsurance treaty, cat bond, ils, property catastrophe, life reinsurance, proportional treaty, ceding commission, ceded premium, reinsurance broking, sidecar, collateralized reinsurance, loss portfolio transfer, run off, probable maximum loss, aggregate cover, attachment point, reinstatement premium, rate on line, industry loss warranty, longevity swap, fronting, exposure management, nat cat, january renewals, risk pool, retrocessionaire]

- id: investment
  name: Investment firms
  parent: financial-services
  one: an investment firm
  field: investing
  near: [wealth-management]
  names: [investment firms, investment company, investment fund, investment industry, funds and trusts, venture capital and private equity, venture capital and private equity principals, alternative investments, investment group, holding companies, investment house, investment office, investment manager]
  cues: [capital, investments, investors, capital partners, capital group, inversiones, investissement, beteiligungen, invest]
  hints: [fund, partners, holdings, equity]
  terms: [portfolio company, due diligence, limited partner, general partner, deal flow, assets under management, fund administration, carried interest, co investment, investment committee, fundraise, fund formation, capital call, dry powder, irr, fund of funds, secondaries, private markets, alternative assets, real assets, infrastructure fund, investment thesis, minority stake, majority stake, equity investment, growth capital, exit strategy, management fee, vintage year, deal sourcing, investment memo, aum, anchor investor, evergreen fund, permanent capital, investment mandate, capital allocation, ticket size, check size, portfolio monitoring]
  buyers: [investor, finance, operations]

- id: venture-capital
  name: Venture capital
  parent: investment
  one: a venture capital firm
  field: venture investing
  near: [angel-groups, accelerators]
  names: [venture capital, vc firm, vc fund, venture fund, venture firm, venture capital firm, seed fund, corporate venture capital, cvc, micro vc, vc, venture arm, early stage fund, venture investor, seed investor, pre seed fund, deep tech fund, venture capital and private equity, venture capital and private equity principals]
  cues: [ventures, vc, venture capital, venture partners, venture fund, seed fund, seed capital, seed partners]
  hints: [capital, seed, fund, partners]
  terms: [pre seed, seed round, series a, series b, term sheet, cap table, safe note, convertible note, early stage, lead investor, follow on, seed stage, series c, venture backed, startup funding, startup investing, pro rata, liquidation preference, pre money, post money, priced round, bridge round, down round, pitch deck, unicorn, scout program, venture partner, founder friendly, first institutional check, portfolio founders, early stage startups, seed funding, venture funding, dilution, preferred stock, participating investor, opportunity fund, solo gp, vct, funding round]
  buyers: [venture-investor]

- id: angel-groups
  name: Angel groups
  parent: investment
  one: an angel investor group
  field: angel investing
  near: [venture-capital, accelerators]
  names: [angel groups, angel network, angel syndicate, angel fund, business angel network, angel club, investor network, investor syndicate, angel investing]
  cues: [angel network, angel investors, business angels, angel group, angel fund, angel syndicate, angel capital, angel investment]
  hints: [angels, syndicate]
  terms: [pre seed, angel round, seis, eis, safe note, convertible note, pitch night, accredited investor, spv, first check, angel investment, angel funding, angel check, syndicate lead, screening committee, member investors, friends and family, sidecar fund, pitch event, deal screening, sophisticated investor, advance assurance, valuation cap, seed capital, angellist, super angel, operator angel, investor dinner, qsbs, advance subscription, lead angel, early backer, small checks]

- id: accelerators
  name: Accelerators
  parent: investment
  one: a startup accelerator or incubator
  field: backing early startups
  near: [venture-capital, angel-groups]
  names: [accelerators, startup accelerator, incubator, startup incubator, venture studio, startup studio, venture builder, startup hub, startup program, innovation hub, business incubator, company builder, pre accelerator]
  cues: [accelerator, incubator, venture studio, startup studio, venture builder, startup hub, innovation hub, incubateur, incubadora]
  hints: [startup, launchpad, labs, hub]
  terms: [demo day, pre seed, startup mentoring, founder program, entrepreneur in residence, pitch practice, spinout, incubation, pitch competition, startup cohort, accelerator program, incubation program, founder mentoring, mentor network, startup ecosystem, founder community, cofounder matching, investor readiness, customer discovery, lean startup, hackathon, startup bootcamp, corporate innovation, open innovation, venture building, idea stage, startup support, founder fellowship, startup perks, student startups, university spinout, startup competition, entrepreneurship program, soft landing, startup campus, alumni founders, equity free, innovation challenge]

- id: private-equity
  name: Private equity
  parent: investment
  one: a private equity firm
  field: private equity
  near: [investment-banking, family-offices]
  names: [private equity, pe firm, pe fund, private equity firm, buyout firm, buyout fund, growth equity, search fund, independent sponsor, pe, pe house, buyout shop, financial sponsor, growth fund, private equity fund, venture capital and private equity, venture capital and private equity principals]
  cues: [private equity, equity partners, growth equity, buyout, private capital, equity group, growth partners]
  hints: [capital, partners, equity, holdings]
  terms: [leveraged buyout, lbo, management buyout, add on acquisition, roll up, ebitda, value creation plan, carve out, lower middle market, recapitalization, buyout, bolt on, buy and build, platform acquisition, control investment, take private, majority recap, operating partner, hundred day plan, pe backed, sponsor backed, mid market, continuation fund, secondary buyout, dividend recap, rollover equity, earn out, exit multiple, moic, distressed investing, special situations, management buy in, founder owned businesses, succession buyout, acquisition through search, hold period, portfolio operations, vendor due diligence, multiple arbitrage, proprietary deal]
  buyers: [operating-partner]

- id: family-offices
  name: Family offices
  parent: investment
  one: a family office
  field: investing family wealth
  near: [wealth-management, private-equity]
  names: [family offices, single family office, multi family office, family investment office, family holding company, private investment office, family investment company]
  cues: [family office, family investments, family holdings, family capital, private office]
  hints: [holdings, family]
  terms: [generational wealth, direct investment, family governance, ultra high net worth, wealth preservation, family trust, co investment, principal family, patient capital, next generation wealth, uhnw, family wealth, family constitution, family council, multigenerational, wealth transfer, dynasty trust, private trust company, family legacy, consolidated reporting, club deal, direct deals, family philanthropy, rising generation, liquidity event, lifestyle management, family assets, family enterprise, intergenerational wealth, wealthy families, wealth stewardship, family balance sheet, family capital, outsourced cio]

- id: hedge-funds
  name: Hedge funds
  parent: investment
  one: a hedge fund
  field: hedge fund investing
  near: [asset-management, capital-markets]
  names: [hedge funds, quant fund, macro fund, multi strategy fund, quant firm, quant shop, systematic fund, activist fund, pod shop]
  cues: [hedge fund, global macro, quantitative strategies]
  hints: [capital management, alpha, quant, macro]
  terms: [long short, global macro, arbitrage, systematic trading, prime brokerage, event driven, short selling, managed futures, market neutral, activist investing, absolute return, alpha generation, statistical arbitrage, merger arbitrage, relative value, distressed debt, trend following, quantitative trading, quant research, backtesting, sharpe ratio, drawdown, high water mark, performance fee, multi manager, volatility trading, convertible arbitrage, long short equity, credit opportunities, capital introduction, managed account, factor model, trading signal, tail risk, discretionary macro, commodity trading advisor, liquid alternatives, gross exposure, systematic strategies]

- id: asset-management
  name: Asset management
  parent: investment
  one: an asset manager
  field: asset management
  near: [wealth-management, hedge-funds]
  names: [asset management, investment management, fund management, fund house, mutual fund company, asset management firm, fund company, money manager, investment trust, etf provider, etf issuer]
  cues: [asset management, investment management, capital management, fund management, asset managers, investment managers, mutual fund, global investors, fund managers]
  hints: [funds, advisors, asset]
  terms: [mutual fund, etf, index fund, fixed income, equities, ucits, portfolio construction, institutional mandate, multi asset, fund distribution, active management, passive investing, exchange traded fund, bond fund, equity fund, money market fund, unit trust, target date fund, separately managed account, model portfolio, net asset value, fund accounting, transfer agency, emerging markets equity, small cap, value investing, factor investing, esg investing, responsible investment, proxy voting, tracking error, fund flows, institutional clients, sicav, closed end fund, performance attribution, portfolio management, listed equities, investment research, expense ratio]

- id: pension-funds
  name: Pension funds and endowments
  parent: investment
  one: "a pension, endowment or sovereign fund"
  field: institutional investing
  near: [asset-management]
  names: [pension funds and endowments, pension fund, pension plan, pension scheme, superannuation, super fund, endowment, sovereign wealth fund, retirement system, asset owner, university endowment, sovereign fund, retirement fund, provident fund, public pension, master trust]
  cues: [pension, retirement system, superannuation, retirement fund, provident fund, pensioenfonds, pensionskasse, investment authority, endowment fund, investment board, sovereign fund]
  hints: [super, retirement, endowment]
  terms: [defined benefit, defined contribution, asset allocation, manager selection, liability driven investment, fund commitment, limited partner, funded status, emerging manager, pension trustee, retirement benefits, plan sponsor, scheme members, pension administration, auto enrolment, actuarial valuation, pension buyout, pension risk transfer, funding ratio, erisa, lgps, strategic allocation, endowment model, spending policy, private markets allocation, external managers, investment policy statement, fiduciary management, pensioner, retiree, employer contributions, final salary, workplace pension, long term liabilities, lp commitment, pacing plan, decumulation, pension liabilities]
  buyers: [institutional-investor]

- id: impact-investing
  name: Impact investing
  parent: investment
  one: an impact investor
  field: impact investing
  near: [venture-capital, foundations]
  names: [impact investing, impact fund, impact investment, social investment, development finance, development finance institution, sustainable finance, social finance, impact investor, dfi, social investor, climate fund, venture philanthropy]
  cues: [impact fund, impact capital, impact ventures, impact investing, impact investments, impact partners, social investment, social finance, development finance]
  hints: [impact]
  terms: [blended finance, impact measurement, social impact bond, catalytic capital, gender lens, green bond, double bottom line, concessional finance, social enterprise, theory of change, impact first, impact thesis, social return, sroi, triple bottom line, mission related investment, outcomes fund, pay for success, first loss capital, patient capital, climate finance, conservation finance, inclusive finance, community investment, sustainability linked, social bond, article 9, sfdr, b corp, additionality, underserved founders, frontier markets, results based financing, recoverable grant, impact report, place based investing, nature finance, mission driven companies, base of pyramid]

- id: real-estate-investment
  name: Real estate investment
  parent: investment
  one: a real estate investor
  field: real estate investing
  near: [commercial-property, property-development]
  names: [real estate investment, reit, real estate investment trust, property investment, real estate fund, property fund, real estate private equity, property investor, real estate investor, real estate investment firm, real estate syndicator]
  cues: [reit, real estate capital, real estate investment, property investment, realty capital, realty trust, property trust, real estate partners, property fund]
  hints: [equities, properties, capital]
  terms: [cap rate, net operating income, multifamily, value add, "1031 exchange", property syndication, rental portfolio, sale and leaseback, build to rent, core plus, noi, rental yield, income property, net lease, property acquisition, real estate debt, opportunity zone, fix and flip, single family rental, apartment syndication, cash on cash, preferred return, stabilized asset, opportunistic real estate, property portfolio, real estate crowdfunding, ground lease, funds from operations, forward funding, investment property, real estate equity, cmbs, student accommodation, logistics assets, asset repositioning, joint venture equity, cost segregation, property yield, multifamily acquisitions]

- id: wealth-management
  name: Wealth management
  parent: financial-services
  one: a wealth management firm
  field: wealth management
  near: [asset-management, family-offices]
  names: [wealth management, private banking, private bank, financial planning firm, financial advisory firm, ria, registered investment adviser, investment advice, private wealth, wealth manager, wealth firm, ifa, advice firm, trusts and estates, trust company, financial planning practice]
  cues: [wealth, wealth management, financial planning, financial advisors, financial planners, private bank, investment advisors, retirement planning, private wealth, vermogensverwaltung]
  hints: [financial, advisors, fiduciary]
  terms: [retirement planning, estate planning, high net worth, "401k", ira, isa, fee only, financial plan, inheritance tax, discretionary portfolio, financial planning, investment planning, retirement income, pension transfer, sipp, roth, rollover, "529 plan", college savings, tax loss harvesting, private clients, hnw, mass affluent, portfolio review, risk profiling, cash flow modelling, cfp, fiduciary advice, trust administration, legacy planning, charitable giving, lombard loan, wealth planning, succession of wealth, managed portfolio, goals based, stock option planning, smsf, independent financial advice, family wealth]
  buyers: [compliance, operations]

- id: capital-markets
  name: Capital markets
  parent: financial-services
  one: "a trading, exchange or market services firm"
  field: the financial markets
  near: [investment-banking, hedge-funds]
  names: [capital markets, stock exchange, broker dealer, stockbroking, trading firm, market maker, prop trading, proprietary trading, securities and commodity exchanges, rating agency, securities firm, stock broker, brokerage firm, commodity exchange, clearing house, trading platform, online broker, financial exchanges]
  cues: [stock exchange, capital markets, stockbrokers, stockbroking, securities llc, securities inc, bourse, borse, bolsa, forex, clearing house]
  hints: [securities, markets, trading, exchange, clearing]
  terms: [derivatives, market making, clearing and settlement, foreign exchange, bond trading, market data, credit rating, high frequency trading, order book, equity research, securities trading, equities trading, options trading, futures trading, fx trading, algorithmic trading, electronic trading, trade execution, post trade, securities lending, repo market, interest rate swap, structured products, securitization, liquidity provider, dark pool, order management system, fix protocol, low latency, mifid, trade surveillance, collateral management, index provider, stock market, share trading, cfd, fixed income trading, securities custody, listing rules]
  buyers: [it, compliance]
