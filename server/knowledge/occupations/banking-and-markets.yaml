# Banking, lending, deal advice and trading.

- id: banker
  name: Banker
  plural: bankers
  near: [lender]
  titles: [banker, bank manager, personal banker, retail banker, bank officer, bank teller, teller, banking executive]
  areas: [banking, retail banking, branch banking, consumer banking, digital banking, transaction banking, treasury management]
  at:
    - industries: [banking]
      titles: [branch manager, vice president, assistant vice president, probationary officer, member service representative]
  industries: [banking]
  duty: look after customers' accounts and borrowing
  leads: run a banking business and its client book
  terms: [bank account, deposits, business account, overdraft, branch network]

- id: lender
  name: Lender
  plural: lenders
  near: [banker, finance-broker, private-credit-investor]
  titles: [lender, loan officer, commercial banker, business banker, corporate banker, commercial lender, sba lender, lending officer, agricultural lender, ag lender, microfinance officer, business banking manager, firmenkundenberater]
  heads: [chief lending officer]
  areas: [lending, commercial lending, commercial banking, business banking, corporate banking, sme banking, small business lending, asset finance, equipment finance, trade finance, invoice finance, real estate finance, development finance, agribusiness banking, loan origination]
  at:
    - industries: [banking, lending]
      titles: [relationship manager, relationship director, relationship officer, business development officer, market president, portfolio manager, originator]
      areas: [origination]
  duty: assess borrowers and arrange their loans
  leads: approve loans and set lending terms
  terms: [business loan, line of credit, sba loan, term loan, working capital loan, equipment loan, construction loan, refinancing]

- id: credit-analyst
  name: Credit analyst
  plural: credit analysts
  near: [lender, risk-manager]
  titles: [credit analyst, credit officer, credit underwriter, loan underwriter, mortgage underwriter, ratings analyst, loan processor]
  heads: [chief credit officer]
  areas: [credit risk, credit analysis, credit underwriting]
  at:
    - { industries: [banking, lending], titles: [underwriter, credit manager], areas: [underwriting, credit] }
  duty: judge whether borrowers can repay
  leads: set credit policy and approve large loans
  terms: [credit scoring, credit memo, covenant, debt service coverage, probability of default]
  buys: [credit data, loan origination software]

- id: mortgage-broker
  name: Mortgage broker
  plural: mortgage brokers
  near: [lender]
  titles: [mortgage broker, mortgage adviser, mortgage consultant, mortgage loan officer, mortgage loan originator, mortgage banker, mortgage lender, mortgage specialist, loan originator, home loan specialist, bond originator, mlo]
  areas: [mortgage, home lending, mortgage lending]
  at:
    - { industries: [mortgages], titles: [broker, adviser, loan officer, consultant] }
  industries: [mortgages]
  duty: find and arrange home loans
  terms: [home loan, remortgage, pre-approval, first time buyer, buy to let, refinance]

- id: finance-broker
  name: Finance broker
  plural: finance brokers
  near: [lender, mortgage-broker]
  titles: [finance broker, commercial finance broker, loan broker, debt adviser, commercial mortgage broker, asset finance broker]
  areas: [debt advisory]
  at:
    - { industries: [lending], titles: [broker] }
  duty: shop a business's borrowing needs around lenders
  terms: [bridging loan, lender panel, debt raising, asset backed loan, invoice factoring]

- id: project-finance
  name: Project finance specialist
  plural: project finance specialists
  near: [lender, infrastructure-investor, investment-banker]
  titles: [project finance specialist]
  areas: [project finance, infrastructure finance, structured finance, energy finance, export finance, public finance, municipal finance]
  duty: structure the funding for large projects
  terms: [financial close, non-recourse debt, public private partnership, tax equity, municipal bond, securitisation]

- id: investment-banker
  name: Investment banker
  plural: investment bankers
  near: [corporate-development, business-broker]
  titles: [investment banker, m&a adviser, m&a banker, corporate finance adviser, merchant banker, corporate broker, coverage banker, sell side adviser]
  areas: [investment banking, m&a advisory, equity capital markets, debt capital markets, leveraged finance, capital markets, ecm, dcm, corporate broking]
  at:
    - industries: [investment-banking]
      titles: [managing director, md, executive director, director, vice president, associate, analyst, partner, principal, banker]
      areas: [m&a, mergers and acquisitions, corporate finance]
    - { industries: [accounting-firms], areas: [corporate finance, m&a] }
  duty: advise on selling companies and raising capital
  leads: win and lead company sales and capital raises
  terms: [sell side, ipo, selling a company, information memorandum, fairness opinion, exit process, bond issue]
  buys: [virtual data room, financial data]

- id: business-broker
  name: Business broker
  plural: business brokers
  near: [investment-banker, valuation]
  titles: [business broker, business transfer agent, exit planner, exit planning adviser, business intermediary, m&a broker]
  areas: [business brokerage, exit planning]
  duty: find buyers for owner-run businesses
  terms: [selling a business, buying a business, business for sale, seller financing, owner succession]

- id: placement-agent
  name: Placement agent
  plural: placement agents
  near: [investor-relations, investment-banker]
  titles: [placement agent, capital raiser, third party marketer]
  areas: [capital formation, capital raising, fund placement, capital introduction, private capital advisory]
  at:
    - { industries: [venture-capital, private-equity, hedge-funds, real-estate-investment], areas: [fundraising] }
  duty: introduce funds to the institutions that back them
  terms: [raising a fund, lp introductions, first close, private placement, due diligence questionnaire]

- id: trader
  name: Trader
  plural: traders
  near: [fund-manager, stockbroker]
  titles: [trader, equity trader, fx trader, bond trader, derivatives trader, options trader, market maker, proprietary trader, sales trader, structurer, fx dealer, commodities trader, crypto trader]
  areas: [sales and trading, global markets, fixed income, derivatives, foreign exchange]
  at:
    - industries: [banking, capital-markets, hedge-funds, asset-management, crypto]
      titles: [dealer]
      areas: [trading]
  duty: buy and sell in financial markets
  leads: run a trading desk and set its risk limits
  terms: [trade execution, hedging, futures, volatility, order book, bloomberg terminal]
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
  terms: [brokerage account, series 7, share dealing, margin lending, listed shares]

- id: quant
  name: Quantitative analyst
  plural: quantitative analysts
  near: [data-scientist, trader]
  titles: [quantitative analyst, quant, quantitative researcher, quantitative developer, quantitative trader, quant researcher, quant developer, quant trader, financial engineer, quantitative strategist]
  areas: [quantitative research, model validation, algorithmic trading, systematic trading]
  duty: model prices and risk with maths and code
  terms: [derivatives pricing, backtesting, stochastic calculus, alpha signal, monte carlo]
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
  terms: [earnings model, price target, sector coverage, cfa, stock pitch]
  buys: [expert network, financial data]

- id: fund-operations
  name: Fund operations specialist
  plural: fund operations specialists
  near: [accountant, operations]
  titles: [fund operations specialist, fund administrator, fund controller, settlements analyst]
  areas: [fund operations, fund administration, investment operations, middle office, trade support, securities services, fund services]
  duty: settle trades and keep a fund's records
  leads: choose a fund's administrators and systems
  terms: [net asset value, capital call, trade settlement, custody, transfer agency]
  buys: [fund administration, portfolio software]

- id: payments
  name: Payments specialist
  plural: payments specialists
  near: [product-manager, banker]
  titles: [payments specialist, payments consultant]
  areas: [payments, payment operations, merchant services, card issuing, merchant acquiring, mobile money, open banking]
  duty: run the systems that move customers' money
  leads: choose payment providers and negotiate fees
  terms: [interchange, chargeback, card scheme, payment rails, sepa, upi]
  buys: [payment processing, payment gateway, fraud detection]
