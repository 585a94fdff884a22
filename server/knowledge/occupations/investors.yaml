# Investors and funders, by the kind of money that they deploy.

- id: investor
  name: Investor
  plural: investors
  near: [lender]
  titles: [investor, investment professional, investment manager, investment director, investment associate, investment analyst, investment principal, investment officer, investisseur]
  heads: [chief investment officer]
  areas: [investments, investing]
  duty: decide where to put capital to work
  leads: make the final call on investments
  terms: [due diligence, deal flow, investment thesis, investment committee, portfolio construction]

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
  terms: [seed round, pre-seed, series a, term sheet, cap table, lead investor, venture funding]

- id: corporate-venture-investor
  name: Corporate venture investor
  plural: corporate venture investors
  is: venture-investor
  near: [corporate-development, innovation]
  titles: [corporate venture investor, strategic investor, corporate vc, cvc, head of ventures]
  areas: [corporate venture capital, corporate ventures, corporate venturing, strategic investments]
  duty: invest a company's money in useful startups
  terms: [strategic investment, minority stake, commercial pilot, co-investment, balance sheet investing]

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
  terms: [angel round, safe note, convertible note, seis, first cheque, first check, pre-seed]

- id: growth-investor
  name: Growth investor
  plural: growth investors
  is: investor
  near: [venture-investor, private-equity-investor]
  titles: [growth investor, growth equity investor, late stage investor, growth stage investor]
  areas: [growth equity, growth capital]
  duty: fund proven companies that are ready to scale
  terms: [series c, growth round, pre-ipo, minority recapitalisation, expansion capital]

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
  terms: [leveraged buyout, lbo, ebitda, add-on acquisition, management buyout, roll up, majority stake]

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
  terms: [value creation plan, hundred day plan, portfolio company, operational due diligence, founder support]

- id: search-fund-investor
  name: Search fund investor
  plural: search fund investors
  is: investor
  near: [private-equity-investor]
  titles: [search fund investor, searcher, search fund principal, independent sponsor, acquisition entrepreneur, business buyer, holdco owner]
  areas: [search fund, entrepreneurship through acquisition]
  duty: back or lead the purchase of one small company
  terms: [small business acquisition, seller note, self funded search, owner succession, permanent capital]

- id: private-credit-investor
  name: Private credit investor
  plural: private credit investors
  is: investor
  near: [lender]
  titles: [private credit investor, debt investor, credit investor, direct lender, private lender, venture lender, distressed investor]
  areas: [private credit, private debt, direct lending, venture debt, mezzanine, special situations, revenue based financing]
  duty: lend fund money where banks will not
  terms: [unitranche, non-dilutive financing, mezzanine debt, warehouse facility, distressed debt]

- id: real-estate-investor
  name: Real estate investor
  plural: real estate investors
  is: investor
  near: [property-developer]
  titles: [real estate investor, property investor, multifamily investor, real estate syndicator, commercial real estate investor, house flipper, buy to let investor]
  areas: [real estate investment, property investment, real estate acquisitions, real estate private equity]
  at:
    - industries: [real-estate-investment]
      titles: [partner, managing partner, general partner, principal, associate, analyst, vice president, director, managing director, founder, investor, investment manager, investment director, fund manager, portfolio manager, asset manager]
      heads: [chief investment officer]
      areas: [acquisitions, investments]
  duty: buy property for its income and growth
  leads: decide which properties to buy or fund
  terms: [cap rate, net operating income, joint venture equity, rental yield, 1031 exchange, reit]

- id: infrastructure-investor
  name: Infrastructure investor
  plural: infrastructure investors
  is: investor
  near: [project-finance, private-equity-investor]
  titles: [infrastructure investor, energy investor, renewables investor]
  areas: [infrastructure investment, infrastructure equity, real assets, energy investments]
  duty: fund power, transport and network assets
  terms: [project equity, concession, contracted revenue, greenfield project, core plus]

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
  terms: [fund commitment, emerging manager, manager due diligence, co-investment, anchor lp, sovereign wealth]

- id: investment-consultant
  name: Investment consultant
  plural: investment consultants
  near: [institutional-investor]
  titles: [investment consultant, ocio, outsourced cio, asset consultant, fund selector]
  areas: [investment consulting, manager research, fiduciary management]
  duty: advise institutions on which funds to hire
  terms: [manager search, fund rating, investment policy statement, buy list, strategic asset allocation]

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
  terms: [direct investment, patient capital, club deal, generational wealth, co-investment]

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
  duty: invest for social or climate results and a return
  leads: decide which mission-led ventures get capital
  terms: [catalytic capital, impact measurement, program related investment, social enterprise, concessional finance]

- id: fund-manager
  name: Fund manager
  plural: fund managers
  is: investor
  near: [equity-analyst, trader]
  titles: [fund manager, portfolio manager, hedge fund manager, asset manager, money manager, public markets investor]
  areas: [portfolio management, investment management, public equities, multi asset]
  at:
    - industries: [hedge-funds, asset-management]
      titles: [pm, partner, managing partner, principal, founder, managing director, analyst, investment manager, investment director, investment analyst]
      heads: [cio, chief investment officer]
  duty: pick investments for funds and client portfolios
  leads: set a fund's strategy and its biggest positions
  terms: [assets under management, long short, stock picking, mutual fund, etf, benchmark]
  buys: [market data, investment research, portfolio software]

- id: accelerator-manager
  name: Accelerator manager
  plural: accelerator managers
  near: [venture-investor, adviser]
  titles: [accelerator manager, accelerator director, incubator manager, incubator director, venture builder, ecosystem builder, startup program manager, incubation manager]
  areas: [accelerator, incubator, venture studio, startup programs, startup ecosystem]
  at:
    - industries: [accelerators]
      titles: [managing director, director, partner, group partner, general partner, principal, associate, program manager, program director]
      heads: [executive director]
  duty: select startups and connect them with backers
  leads: choose which startups join each cohort
  terms: [demo day, startup cohort, mentor network, pitch practice, incubation]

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
  duty: review proposals and recommend grants
  leads: set funding priorities and approve grants
  terms: [grant funding, call for proposals, letter of inquiry, grantee, unrestricted funding, funding round guidelines]
  buys: [grant management software]

- id: philanthropist
  name: Philanthropist
  plural: philanthropists
  near: [grant-maker, angel-investor]
  titles: [philanthropist, donor, major donor, benefactor, patron]
  at:
    - { industries: [foundations], titles: [founder] }
  duty: give their own money to causes they care about
  terms: [charitable giving, donor advised fund, family foundation, major gift, giving circle]

- id: corporate-giving
  name: Corporate giving manager
  plural: corporate giving managers
  near: [grant-maker, sustainability]
  titles: [corporate giving manager, corporate sponsor, sponsorship manager, csr manager]
  areas: [corporate giving, csr, corporate social responsibility, corporate responsibility, corporate citizenship, corporate philanthropy, community investment, social impact, sponsorship, community relations, community affairs, corporate social investment, social value, employee volunteering]
  at:
    - industries: [banking, insurance, technology, retail, energy, manufacturing]
      areas: [philanthropy, community impact, community engagement, community development]
  duty: direct a company's donations and sponsorships
  leads: decide which causes and events the company backs
  terms: [corporate sponsorship, matched giving, charity partner, in-kind donation, cause marketing, volunteering programme]
  buys: [workplace giving software, event sponsorship]
