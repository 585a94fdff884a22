# Ways of raising money and of investing it.
- name: angel investing
  terms: [angel investor, angel investing, angel cheque, angel check, business angel, angel syndicate, angellist, angel network, angel round, first cheque, first check, angel portfolio, personal investments, invests personally, scout program]
- name: seed rounds
  terms: [seed round, pre-seed, seed funding, seed-stage, safe note, convertible note, raised seed, seed fund, seed capital, seed investor, friends and family, micro vc]
- name: leading rounds
  terms: [lead investor, leads rounds, lead our round, lead the round, leading rounds, co-leads, term sheet, priced round, leads seed, leads series a, led the round, anchor investor]
- name: raising venture capital
  terms: [raised venture capital, venture-backed, vc-backed, raised series a, raised series b, pitch deck, investor deck, startup fundraising, capital raise, raising capital, investor pitch, raised funding]
- name: growth equity
  terms: [growth equity, growth capital, late-stage, growth-stage, series c, series d, pre-ipo, minority investment, expansion capital, crossover fund, minority recapitalization, growth round]
- name: buyouts
  terms: [leveraged buyout, lbo, management buyout, buyout, pe-backed, private equity-backed, sponsor-backed, lower middle market, value creation plan, take-private, control investment, operating partner]
- name: raising a fund
  terms: [fund formation, emerging manager, first-time fund, limited partner, lp relations, placement agent, fund of funds, gp stakes, ilpa, capital formation, first close, lp commitment]
- name: corporate venturing
  terms: [corporate venture, corporate vc, strategic investor, venture arm, open innovation, venture client, startup scouting, corporate innovation, venture studio, venture builder, technology scouting, cvc fund]
- name: accelerator programmes
  terms: [y combinator, yc, techstars, 500 startups, seedcamp, masschallenge, demo day, startup accelerator, startup incubator, startupbootcamp, sosv, indiebio, founder institute]
- name: crowdfunding
  terms: [crowdfunding, kickstarter, indiegogo, crowdcube, seedrs, wefunder, startengine, reg cf, crowdfunded, backerkit, gofundme, community round]
- name: venture debt
  terms: [venture debt, revenue-based financing, growth debt, venture lending, recurring revenue loan, non-dilutive financing, clearco, capchase, warrant coverage, arr financing, growth lending, runway extension]
- name: innovation grants
  terms: [sbir, sttr, innovate uk, horizon europe, eic accelerator, non-dilutive funding, arpa-e, barda, smart grant, eurostars, innovation grant, irap]
- name: research grants
  terms: [nih grant, r01, nsf grant, erc grant, ukri, research funding, research grant, sponsored programs, pre-award, nhmrc, study section, epsrc]
- name: investor tax reliefs
  terms: [seis relief, eis fund, enterprise investment scheme, venture capital trust, vct, qsbs, section 1202, advance assurance, esvclp, angel tax credit, entrepreneurs relief, seis eis]
- name: impact investing
  terms: [impact investing, blended finance, catalytic capital, social impact bond, giin, program-related investment, patient capital, social investment, gender lens, mission-related investment, outcomes fund, impact fund]
- name: share plans
  terms: [cap table, stock option, 409a, carta, equity compensation, emi scheme, option pool, rsu, share scheme, vesting, phantom equity, ltip]
- name: secondaries
  terms: [secondaries, continuation vehicle, gp-led, lp-led, secondary sale, nav lending, continuation fund, forge global, equityzen, secondary transaction, employee liquidity, secondary fund]
- name: investor relations
  terms: [investor relations, earnings call, shareholder activism, proxy statement, proxy fight, analyst day, niri, shareholder engagement, activist investor, glass lewis, earnings guidance, reg fd]
- name: quantitative trading
  terms: [algorithmic trading, quant trading, high-frequency trading, hft, market making, statistical arbitrage, systematic trading, backtesting, kdb, alpha research, factor investing, quantitative research]
- name: stock picking
  terms: [equity research, long short equity, value investing, stock picking, small-cap, fundamental analysis, public equities, large-cap, sell-side research, dividend investing, listed equities, stock market]
- name: bonds
  terms: [fixed income, corporate bond, high yield bond, debt capital markets, bond issuance, investment grade, gilts, sovereign debt, credit research, eurobond, bond trading, convertible bond]
- name: derivatives and hedging
  terms: [derivatives, fx hedging, currency risk, interest rate swap, isda, options trading, hedge accounting, foreign exchange, forex, currency hedging, fx risk, structured products]
- name: commodity trading
  terms: [commodity trading, commodity hedging, futures trading, ctrm, cbot, lme, soft commodities, physical trading, basis trading, commodity risk, nymex, commodities]
- name: index funds
  terms: [etf, index fund, passive investing, exchange-traded fund, ucits, mutual fund, smart beta, direct indexing, model portfolio, robo-advisor, asset allocation, ishares]
