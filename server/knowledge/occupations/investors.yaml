# Investors and funders, by the kind of money that they deploy.

- id: investor
  name: Investor
  plural: investors
  near: [lender]
  titles: [investor, investment professional, investment manager, investment director, investment associate, investment analyst, investment principal, investment officer, investisseur, inversor, inversionista, investidor, investment executive]
  heads: [chief investment officer]
  areas: [investments, investing]
  duty: decide where to put capital to work
  leads: make the final call on investments
  terms: [due diligence, deal flow, investment thesis, investment committee, portfolio construction, invests in, making investments, deploying capital, investment memo, sourcing deals, portfolio companies, cheque size, check size, ticket size, equity investment, investment opportunities, investment mandate, irr, investment returns, backs companies]

- id: venture-investor
  name: Venture investor
  plural: venture investors
  is: investor
  near: [angel-investor, growth-investor, accelerator-manager]
  titles: [venture investor, venture capitalist, vc, vc investor, vc partner, venture capital investor, venture partner, general partner, investment partner, seed investor, pre-seed investor, early stage investor, startup investor, series a investor, solo gp, venture scout, venture associate, venture fellow]
  areas: [venture capital, venture investments]
  at:
    - industries: [venture-capital]
      titles: [partner, managing partner, founding partner, gp, principal, associate, analyst, vice president, director, managing director, founder, co-founder, investor, investment manager, investment director, investment associate, investment analyst, investment principal, investment professional, fund manager, scout]
      heads: [ceo, chief investment officer]
      areas: [investments]
  industries: [venture-capital]
  duty: find and back early-stage companies
  leads: lead funding rounds and sit on startup boards
  terms: [seed round, pre-seed, series a, term sheet, cap table, lead investor, venture funding, seed stage, series b, early stage investing, backing founders, backs founders, leads rounds, follow-on, pro rata, venture fund, seed fund, startup investing, vc funding, seed funding, kauffman fellow, priced round, seed cheques, seed checks]

- id: corporate-venture-investor
  name: Corporate venture investor
  plural: corporate venture investors
  is: venture-investor
  near: [corporate-development, innovation]
  titles: [corporate venture investor, strategic investor, corporate vc, cvc, head of ventures]
  areas: [corporate venture capital, corporate ventures, corporate venturing, strategic investments]
  duty: invest a company's money in useful startups
  terms: [strategic investment, minority stake, commercial pilot, co-investment, balance sheet investing, venture arm, investment arm, corporate fund, strategic returns, strategic capital, cvc fund, startup partnerships, strategic fit, business unit sponsor, minority investment, corporate backed, startup investing, strategic lp, ventures unit, corporate investor]

- id: angel-investor
  name: Angel investor
  plural: angel investors
  is: investor
  near: [venture-investor, family-office-investor]
  titles: [angel investor, angel, business angel, private investor, individual investor, syndicate lead, super angel, operator angel]
  areas: [angel investing]
  at:
    - industries: [angel-groups]
      titles: [member, investor, partner, managing partner, chair, director, managing director, founder]
  duty: put their own money into young companies
  terms: [angel round, safe note, convertible note, seis, first cheque, first check, pre-seed, angel cheques, angel checks, angel syndicate, angellist, eis, angel network, personal investments, angel portfolio, accredited investor, angel funding, small cheques, small checks, angel group, backs founders, invests personally]

- id: growth-investor
  name: Growth investor
  plural: growth investors
  is: investor
  near: [venture-investor, private-equity-investor]
  titles: [growth investor, growth equity investor, late stage investor, growth stage investor]
  areas: [growth equity, growth capital]
  duty: fund proven companies that are ready to scale
  terms: [series c, growth round, pre-ipo, minority recapitalisation, expansion capital, series d, growth stage, late stage, minority growth, scale up capital, crossover fund, growth financing, secondary sale, founder liquidity, rule of 40, growth fund, expansion stage, structured equity, growth investing, tender offer]

- id: private-equity-investor
  name: Private equity investor
  plural: private equity investors
  is: investor
  near: [growth-investor, search-fund-investor, corporate-development]
  titles: [private equity investor, pe investor, pe partner, private equity partner, buyout investor, financial sponsor, deal partner]
  areas: [private equity, buyouts]
  at:
    - industries: [private-equity]
      titles: [partner, managing partner, founding partner, general partner, principal, associate, analyst, vice president, director, managing director, md, founder, co-founder, investor, investment manager, investment director, investment associate, investment analyst, investment professional, investment partner]
      heads: [ceo, chief investment officer]
      areas: [investments, origination]
  industries: [private-equity]
  duty: buy established companies and grow their value
  leads: decide which companies the fund buys
  terms: [leveraged buyout, lbo, ebitda, add-on acquisition, management buyout, roll up, majority stake, lower middle market, platform acquisition, buy and build, control investment, recapitalisation, carve out, take private, mid market buyout, rollover equity, moic, dry powder, lbo model, hold period, pe fund, proprietary deals]

- id: operating-partner
  name: Operating partner
  plural: operating partners
  near: [private-equity-investor, venture-investor, adviser]
  titles: [operating partner, platform partner, operating adviser, operating executive]
  areas: [value creation, portfolio operations, portfolio support, portfolio success]
  at:
    - { industries: [venture-capital, private-equity], titles: [head of platform], areas: [platform] }
  duty: help a fund's companies grow and run better
  leads: recommend hires and vendors across a portfolio
  terms: [value creation plan, hundred day plan, portfolio company, operational due diligence, founder support, 100 day plan, portco, ebitda improvement, post acquisition, operational improvement, exit readiness, portfolio services, portfolio talent, value creation levers, portfolio ceos, operating playbook, vc platform, margin expansion, portfolio growth, professionalising]

- id: search-fund-investor
  name: Search fund investor
  plural: search fund investors
  is: investor
  near: [private-equity-investor, business-broker]
  titles: [search fund investor, searcher, search fund principal, independent sponsor, acquisition entrepreneur, business buyer, holdco owner]
  areas: [search fund, entrepreneurship through acquisition]
  duty: back or lead the purchase of one small company
  terms: [small business acquisition, seller note, self funded search, owner succession, permanent capital, buying a business, acquire and operate, traditional search, search capital, sba acquisition loan, retiring owners, holdco, micro pe, fundless sponsor, proprietary search, smb acquisition, seller financing, long term hold, owner transition, acquisition search]

- id: private-credit-investor
  name: Private credit investor
  plural: private credit investors
  is: investor
  near: [lender]
  titles: [private credit investor, debt investor, credit investor, direct lender, private lender, venture lender, distressed investor]
  areas: [private credit, private debt, direct lending, venture debt, mezzanine, special situations, revenue based financing]
  duty: lend fund money where banks will not
  terms: [unitranche, non-dilutive financing, mezzanine debt, warehouse facility, distressed debt, senior secured, second lien, subordinated debt, pik, nav financing, asset based finance, credit fund, growth debt, sponsor finance, specialty finance, debt fund, forward flow, leveraged loans, opportunistic credit, royalty financing]

- id: real-estate-investor
  name: Real estate investor
  plural: real estate investors
  is: investor
  near: [property-developer, real-estate-asset-manager]
  titles: [real estate investor, property investor, multifamily investor, real estate syndicator, commercial real estate investor, house flipper, buy to let investor]
  areas: [real estate investment, property investment, real estate acquisitions, real estate private equity]
  at:
    - industries: [real-estate-investment]
      titles: [partner, managing partner, general partner, principal, associate, analyst, vice president, director, managing director, founder, investor, investment manager, investment director, fund manager, portfolio manager, asset manager]
      heads: [chief investment officer]
      areas: [acquisitions, investments]
  industries: [real-estate-investment]
  duty: buy property for its income and growth
  leads: decide which properties to buy or fund
  terms: [cap rate, net operating income, joint venture equity, rental yield, 1031 exchange, reit, value add multifamily, rental portfolio, rental properties, fix and flip, brrrr, cash on cash, property syndication, triple net, property acquisitions, off market deals, income property, real estate fund, sale leaseback, argus, preferred equity]

- id: infrastructure-investor
  name: Infrastructure investor
  plural: infrastructure investors
  is: investor
  near: [project-finance, private-equity-investor]
  titles: [infrastructure investor, energy investor, renewables investor]
  areas: [infrastructure investment, infrastructure equity, real assets, energy investments]
  duty: fund power, transport and network assets
  terms: [project equity, concession, contracted revenue, greenfield project, core plus, infrastructure fund, brownfield assets, availability payment, regulated assets, toll roads, digital infrastructure, energy transition fund, operating assets, yieldco, ppp equity, infrastructure debt, renewable assets, core infrastructure, development capital, long dated returns]

- id: institutional-investor
  name: Institutional investor
  plural: institutional investors
  is: investor
  near: [family-office-investor, investment-consultant]
  titles: [institutional investor, limited partner, lp, allocator, asset allocator, asset owner, fund investor, fund of funds manager, endowment manager, pension fund manager, lp investor]
  areas: [fund investments, manager selection, fund of funds, endowment, asset allocation, alternative investments, private markets]
  at:
    - industries: [pension-funds]
      titles: [portfolio manager, managing director, director, principal, analyst, investor, fund manager]
      heads: [cio]
      areas: [private equity, venture capital]
    - industries: [pension-funds, foundations, universities, insurance, hospitals]
      titles: [investment officer, investment director, investment manager, investment analyst, investment associate]
      heads: [chief investment officer]
      areas: [investments]
    - { industries: [foundations], heads: [cio] }
  duty: place long-term money with fund managers
  leads: decide which funds receive a commitment
  terms: [fund commitment, emerging manager, manager due diligence, co-investment, anchor lp, sovereign wealth, allocates to funds, lp commitments, re-ups, secondaries, commitment pacing, pension assets, endowment model, gp relationships, external managers, lpac, ilpa, alternatives portfolio, plan assets, fund selection, anchor commitment]

- id: investment-consultant
  name: Investment consultant
  plural: investment consultants
  near: [institutional-investor, pensions-specialist]
  titles: [investment consultant, ocio, outsourced cio, asset consultant, fund selector]
  areas: [investment consulting, manager research, fiduciary management]
  duty: advise institutions on which funds to hire
  terms: [manager search, fund rating, investment policy statement, buy list, strategic asset allocation, manager due diligence, asset liability study, liability driven investment, trustee advice, investment governance, manager monitoring, capital market assumptions, fund research, model portfolios, performance attribution, delegated investment, manager ratings, fund selection, caia, portfolio review]

- id: family-office-investor
  name: Family office investor
  plural: family office investors
  is: investor
  near: [angel-investor, institutional-investor, wealth-manager]
  titles: [family office investor, family office principal, family office cio, family office manager]
  areas: [family office, family investments]
  at:
    - industries: [family-offices]
      titles: [principal, partner, managing partner, director, managing director, founder, vice president, associate, analyst, investor, investment manager, investment director, portfolio manager]
      heads: [ceo, president, cio, chief investment officer]
      areas: [investments]
  industries: [family-offices]
  duty: invest one or more families' private wealth
  leads: decide where the family's money is invested
  terms: [direct investment, patient capital, club deal, generational wealth, co-investment, single family office, multi family office, family capital, family wealth, wealth preservation, family governance, direct deals, evergreen capital, family holding, uhnw, next generation wealth, family assets, permanent capital, principal family, family balance sheet]

- id: impact-investor
  name: Impact investor
  plural: impact investors
  is: investor
  near: [venture-investor, grant-maker]
  titles: [impact investor, social investor, mission investor, impact fund manager]
  areas: [impact investing, impact investments, social investment, blended finance, mission investing, climate finance]
  at:
    - industries: [impact-investing]
      titles: [partner, managing partner, general partner, principal, associate, analyst, vice president, director, managing director, founder, investor, investment manager, investment director, investment officer, portfolio manager]
      heads: [ceo, cio, chief investment officer]
      areas: [investments]
    - { industries: [international-bodies, aid-agencies], titles: [investment officer], areas: [investments] }
  industries: [impact-investing]
  duty: invest for social or climate results and a return
  leads: decide which mission-led ventures get capital
  terms: [catalytic capital, impact measurement, program related investment, social enterprise, concessional finance, impact fund, gender lens, cdfi, development finance institution, social impact bond, double bottom line, impact thesis, mission related investment, financial inclusion, giin, patient capital, first loss capital, additionality, venture philanthropy, article 9 fund]

- id: fund-manager
  name: Fund manager
  plural: fund managers
  is: investor
  near: [equity-analyst, trader]
  titles: [fund manager, portfolio manager, hedge fund manager, asset manager, money manager, public markets investor, head of equities]
  areas: [portfolio management, investment management, public equities, multi asset]
  at:
    - industries: [hedge-funds, asset-management]
      titles: [pm, partner, managing partner, principal, founder, managing director, analyst, investment manager, investment director, investment analyst]
      heads: [cio, chief investment officer]
  industries: [asset-management, hedge-funds]
  duty: pick investments for funds and client portfolios
  leads: set a fund's strategy and its biggest positions
  terms: [assets under management, long short, stock picking, mutual fund, etf, aum, long only, global macro, active management, alpha generation, equity fund, bond fund, small cap, value investing, security selection, tracking error, sharpe ratio, event driven, emerging market equities, index fund, position sizing]
  buys: [market data, investment research, portfolio software]

- id: accelerator-manager
  name: Accelerator manager
  plural: accelerator managers
  near: [venture-investor, adviser, innovation, economic-developer]
  titles: [accelerator manager, accelerator director, incubator manager, incubator director, venture builder, ecosystem builder, startup program manager, incubation manager]
  areas: [accelerator, incubator, venture studio, startup programs, startup ecosystem]
  at:
    - industries: [accelerators]
      titles: [managing director, director, partner, group partner, general partner, principal, associate, program manager, program director]
      heads: [executive director]
  industries: [accelerators]
  duty: select startups and connect them with backers
  leads: choose which startups join each cohort
  terms: [demo day, startup cohort, mentor network, pitch practice, incubation, accelerator programme, startup bootcamp, pitch competition, founder programme, pre-accelerator, investor readiness, startup selection, mentor matching, startup community, founder support, entrepreneurship centre, startup hub, founder residency, cohort selection, incubating startups]

- id: grant-maker
  name: Grant maker
  plural: grant makers
  near: [philanthropist, corporate-giving, impact-investor]
  titles: [grant maker, grantmaker, funder, grant funder, program officer, foundation officer, foundation director, grants officer, funding officer, philanthropy adviser, philanthropic adviser]
  areas: [grantmaking, grant making, grant programs]
  at:
    - industries: [foundations]
      titles: [program director, program manager, program associate, head of programs, portfolio manager, grants manager, director]
      heads: [executive director, president, ceo]
      areas: [programs, grants, funding, philanthropy]
  industries: [foundations]
  duty: review proposals and recommend grants
  leads: set funding priorities and approve grants
  terms: [grant funding, call for proposals, letter of inquiry, grantee, unrestricted funding, awarding grants, grant portfolio, funding priorities, grant cycle, reviewing proposals, trust based philanthropy, general operating support, funds nonprofits, funding strategy, grant committee, multi year grants, grant budget, core funding, fluxx, capacity building grants, funds charities]
  buys: [grant management software]

- id: philanthropist
  name: Philanthropist
  plural: philanthropists
  near: [grant-maker, angel-investor]
  titles: [philanthropist, donor, major donor, benefactor, patron]
  at:
    - { industries: [foundations], titles: [founder] }
  duty: give their own money to causes they care about
  terms: [charitable giving, donor advised fund, family foundation, major gift, giving circle, personal giving, giving pledge, endowed, naming gift, charitable trust, effective giving, family philanthropy, legacy gift, venture philanthropy, funds scholarships, charitable causes, donates to, arts patronage, matching gift, private foundation]

- id: corporate-giving
  name: Corporate giving manager
  plural: corporate giving managers
  near: [grant-maker, sustainability, public-relations]
  titles: [corporate giving manager, corporate sponsor, sponsorship manager, csr manager]
  areas: [corporate giving, csr, corporate social responsibility, corporate responsibility, corporate citizenship, corporate philanthropy, community investment, social impact, sponsorship, community relations, community affairs, corporate social investment, social value, employee volunteering]
  at:
    - industries: [banking, insurance, technology, retail, energy, manufacturing]
      areas: [philanthropy, community impact, community engagement, community development]
  duty: direct a company's donations and sponsorships
  leads: decide which causes and events the company backs
  terms: [corporate sponsorship, matched giving, charity partner, in-kind donation, cause marketing, volunteering programme, corporate foundation, employee giving, community grants, charitable partnerships, benevity, volunteer days, corporate donations, community partners, giving programme, community reinvestment act, sponsorship budget, product donations, payroll giving, nonprofit partnerships]
  buys: [workplace giving software, event sponsorship]
