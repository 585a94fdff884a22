# Banking, lending, deal advice and trading.

- id: banker
  name: Banker
  plural: bankers
  near: [lender]
  titles: [banker, bank manager, personal banker, retail banker, bank officer, bank teller, teller, banking executive, bankkaufmann, bankkauffrau, conseiller bancaire, universal banker]
  areas: [banking, retail banking, branch banking, consumer banking, digital banking, transaction banking, treasury management]
  at:
    - industries: [banking]
      titles: [branch manager, vice president, assistant vice president, probationary officer, member service representative]
      areas: [deposits]
  industries: [banking]
  duty: look after customers' accounts and borrowing
  leads: run a banking business and its client book
  terms: [bank account, deposits, business account, overdraft, branch network, current account, checking account, savings account, account opening, certificate of deposit, deposit growth, cash handling, core banking, bank branch, debit card, wire transfer, casa, teller line, correspondent banking, safe deposit, personal loan]
  buys: [core banking software, atms, cash in transit]

- id: lender
  name: Lender
  plural: lenders
  near: [banker, finance-broker, private-credit-investor]
  titles: [lender, loan officer, commercial banker, business banker, corporate banker, commercial lender, sba lender, lending officer, agricultural lender, ag lender, microfinance officer, business banking manager, firmenkundenberater]
  heads: [chief lending officer]
  areas: [lending, commercial lending, commercial banking, business banking, corporate banking, sme banking, small business lending, asset finance, equipment finance, trade finance, invoice finance, real estate finance, development finance, agribusiness banking, loan origination, middle market banking, wholesale banking, commercial finance lending, agricultural finance, sba, loans, microfinance, equipment financing, community banking]
  at:
    - industries: [banking, lending]
      titles: [relationship manager, relationship director, relationship officer, business development officer, market president, portfolio manager, originator]
      areas: [origination]
  industries: [lending]
  duty: assess borrowers and arrange their loans
  leads: approve loans and set lending terms
  terms: [business loan, line of credit, sba loan, term loan, working capital loan, equipment loan, construction loan, refinancing, commercial loan, c&i, cre lending, loan portfolio, loan book, credit facility, asset based lending, bank loan, bank financing, debt financing, revolving credit, farm loan, acquisition financing, commercial mortgage, loan structuring, small business loan, originating loans, microloan, equipment leasing, borrowers]

- id: credit-analyst
  name: Credit analyst
  plural: credit analysts
  near: [lender, risk-manager]
  titles: [credit analyst, credit officer, credit underwriter, loan underwriter, mortgage underwriter, ratings analyst, loan processor, credit approver]
  heads: [chief credit officer]
  areas: [credit risk, credit analysis, credit underwriting, special assets, credit administration]
  at:
    - { industries: [banking, lending], titles: [underwriter, credit manager], areas: [underwriting, credit] }
  duty: judge whether borrowers can repay
  leads: set credit policy and approve large loans
  terms: [credit scoring, credit memo, covenant, debt service coverage, probability of default, financial spreading, credit rating, credit committee, creditworthiness, credit policy, loan review, loss given default, cecl, ifrs 9, collateral analysis, credit decisioning, counterparty risk, loan workout, credit paper, dscr, affordability assessment]
  buys: [credit data, loan origination software]

- id: mortgage-broker
  name: Mortgage broker
  plural: mortgage brokers
  near: [lender, finance-broker, financial-adviser]
  titles: [mortgage broker, mortgage adviser, mortgage consultant, mortgage loan officer, mortgage loan originator, mortgage banker, mortgage lender, mortgage specialist, loan originator, home loan specialist, bond originator, mlo]
  areas: [mortgage, home lending, mortgage lending]
  at:
    - { industries: [mortgages], titles: [broker, adviser, loan officer, consultant] }
  industries: [mortgages]
  duty: find and arrange home loans
  terms: [home loan, remortgage, pre-approval, first time buyer, buy to let, refinance, fha loan, va loan, jumbo loan, heloc, nmls, cemap, fixed rate mortgage, mortgage rates, equity release, reverse mortgage, down payment, mortgage application, home financing, residential mortgage, home equity, agreement in principle]
  buys: [mortgage software]

- id: finance-broker
  name: Finance broker
  plural: finance brokers
  near: [lender, mortgage-broker]
  titles: [finance broker, commercial finance broker, loan broker, debt adviser, commercial mortgage broker, asset finance broker, capital adviser, credit broker]
  areas: [debt advisory, commercial finance broking]
  at:
    - { industries: [lending], titles: [broker] }
  duty: shop a business's borrowing needs around lenders
  terms: [bridging loan, lender panel, debt raising, asset backed loan, invoice factoring, arranging finance, commercial mortgage, development loan, merchant cash advance, invoice discounting, hire purchase, nacfb, debt placement, bridging finance, sourcing loans, alternative lenders, unsecured business loan, equipment leasing, comparing lenders, funding options]

- id: project-finance
  name: Project finance specialist
  plural: project finance specialists
  near: [lender, infrastructure-investor, investment-banker]
  titles: [project finance specialist]
  areas: [project finance, infrastructure finance, structured finance, energy finance, export finance, public finance, municipal finance]
  duty: structure the funding for large projects
  terms: [financial close, non-recourse debt, public private partnership, tax equity, municipal bond, securitisation, debt sizing, debt sculpting, bankability, special purpose vehicle, ppp, export credit agency, green bond, limited recourse, construction financing, project bond, concession agreement, offtake agreement, lender due diligence, tax credit transfer, back leverage, llcr]

- id: investment-banker
  name: Investment banker
  plural: investment bankers
  near: [corporate-development, business-broker, valuation]
  titles: [investment banker, m&a adviser, m&a banker, corporate finance adviser, merchant banker, corporate broker, coverage banker, sell side adviser]
  areas: [investment banking, m&a advisory, equity capital markets, debt capital markets, leveraged finance, capital markets, ecm, dcm, corporate broking, global banking, lead advisory, loan syndication, ibd]
  at:
    - industries: [investment-banking]
      titles: [managing director, md, executive director, director, vice president, associate, analyst, partner, principal, banker]
      areas: [m&a, mergers and acquisitions, corporate finance]
    - { industries: [accounting-firms], areas: [corporate finance, m&a] }
  industries: [investment-banking]
  duty: advise on selling companies and raising capital
  leads: win and lead company sales and capital raises
  terms: [sell side, ipo, selling a company, information memorandum, fairness opinion, exit process, bond issue, buy side, pitchbook, sell side mandate, comparable companies, precedent transactions, merger model, confidential information memorandum, bookrunner, going public, rights issue, auction process, trade sale, sell my company, deal execution, spac, series 79, high yield, take private]
  buys: [virtual data room, financial data]

- id: business-broker
  name: Business broker
  plural: business brokers
  near: [investment-banker, valuation]
  titles: [business broker, business transfer agent, exit planner, exit planning adviser, business intermediary, m&a broker, practice broker]
  areas: [business brokerage, exit planning]
  duty: find buyers for owner-run businesses
  terms: [selling a business, buying a business, business for sale, seller financing, owner succession, sell my business, exit strategy, seller discretionary earnings, cepa, ibba, bizbuysell, business listing, finding a buyer, earnout, business sale, main street businesses, owner exit, practice sale, exit readiness, retiring owners, buyer screening]

- id: placement-agent
  name: Placement agent
  plural: placement agents
  near: [investor-relations, investment-banker]
  titles: [placement agent, capital raiser, third party marketer]
  areas: [capital formation, capital raising, fund placement, capital introduction, private capital advisory]
  at:
    - { industries: [venture-capital, private-equity, hedge-funds, real-estate-investment], areas: [fundraising] }
  duty: introduce funds to the institutions that back them
  terms: [raising a fund, lp introductions, first close, private placement, due diligence questionnaire, lp fundraising, fund marketing, raising capital, final close, lp outreach, fund roadshow, placement memorandum, institutional capital, gp advisory, continuation vehicle, capital commitments, cap intro, first time fund, lp relationships, fund distribution]

- id: trader
  name: Trader
  plural: traders
  near: [fund-manager, stockbroker]
  titles: [trader, equity trader, fx trader, bond trader, derivatives trader, options trader, market maker, proprietary trader, sales trader, structurer, fx dealer, commodities trader, crypto trader, energy trader, power trader, rates trader, portfolio dealer]
  areas: [sales and trading, global markets, fixed income, derivatives, foreign exchange]
  at:
    - industries: [banking, capital-markets, hedge-funds, asset-management, crypto]
      titles: [dealer]
      areas: [trading]
  duty: buy and sell in financial markets
  leads: run a trading desk and set its risk limits
  terms: [trade execution, hedging, volatility, order book, bloomberg terminal, futures trading, options trading, market making, trading desk, swaps, forex, trading book, prop trading, arbitrage, bid ask, spot trading, day trading, block trades, structured products, commodity trading, interest rate swaps]
  buys: [market data, trading software]

- id: stockbroker
  name: Stockbroker
  plural: stockbrokers
  near: [financial-adviser, trader]
  titles: [stockbroker, stock broker, securities broker, registered representative, share broker, prime broker]
  areas: [prime brokerage, equity sales]
  at:
    - { industries: [capital-markets, wealth-management, investment-banking], titles: [broker] }
  duty: buy and sell securities for clients
  terms: [brokerage account, series 7, share dealing, margin lending, listed shares, buying shares, selling shares, securities brokerage, series 63, execution only, demat account, stock lending, trade orders, stock recommendations, broker dealer, share portfolio, retail brokerage, advisory dealing, margin account, otc shares]

- id: quant
  name: Quantitative analyst
  plural: quantitative analysts
  near: [data-scientist, trader, statistician, risk-manager]
  titles: [quantitative analyst, quant, quantitative researcher, quantitative developer, quantitative trader, quant researcher, quant developer, quant trader, financial engineer, quantitative strategist, strat, desk strategist]
  areas: [quantitative research, model validation, algorithmic trading, systematic trading]
  duty: model prices and risk with maths and code
  terms: [derivatives pricing, backtesting, stochastic calculus, alpha signal, monte carlo, statistical arbitrage, factor model, black scholes, kdb, high frequency trading, market microstructure, portfolio optimisation, xva, volatility surface, systematic strategies, signal research, pricing models, cqf, quantitative finance, execution algorithms]
  buys: [alternative data, market data]

- id: equity-analyst
  name: Equity analyst
  plural: equity analysts
  near: [fund-manager, industry-analyst]
  titles: [equity analyst, equity research analyst, securities analyst, stock analyst, investment strategist, market strategist]
  areas: [equity research, investment research, credit research]
  at:
    - industries: [investment-banking, capital-markets, asset-management, hedge-funds]
      titles: [research analyst, research associate]
      areas: [research]
  duty: study listed companies and rate their shares
  terms: [earnings model, price target, sector coverage, cfa, stock pitch, initiation report, earnings estimates, buy rating, fundamental analysis, sell side research, stock coverage, factset, consensus estimates, channel checks, research notes, earnings season, investment recommendations, listed companies, equity valuation, covering stocks]
  buys: [expert network, financial data]

- id: fund-operations
  name: Fund operations specialist
  plural: fund operations specialists
  near: [accountant, operations]
  titles: [fund operations specialist, fund administrator, fund controller, settlements analyst]
  areas: [fund operations, fund administration, investment operations, middle office, trade support, securities services, fund services]
  duty: settle trades and keep a fund's records
  leads: choose a fund's administrators and systems
  terms: [net asset value, capital call, trade settlement, transfer agency, nav calculation, fund accounting, corporate actions, distribution waterfall, investor onboarding, trade reconciliation, collateral management, investran, subscriptions and redemptions, lp reporting, post trade, depositary, management fee calculation, trade confirmation, capital account, asset custody]
  buys: [fund administration, portfolio software]

- id: payments
  name: Payments specialist
  plural: payments specialists
  near: [product-manager, banker]
  titles: [payments specialist, payments consultant]
  areas: [payments, payment operations, merchant services, card issuing, merchant acquiring, mobile money, open banking]
  duty: run the systems that move customers' money
  leads: choose payment providers and negotiate fees
  terms: [interchange, chargeback, card scheme, payment rails, sepa, upi, payment processing, payment gateway, ach, card acquiring, payment orchestration, 3d secure, psd2, iso 20022, cross border payments, real time payments, payfac, card tokenisation, authorisation rates, digital wallet, remittance, bin sponsorship, accepting cards]
  buys: [payment processing, payment gateway, fraud detection]
