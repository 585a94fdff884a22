# People who found, own, govern and steer organisations.

- id: chief-executive
  name: Chief executive
  plural: chief executives
  near: [operations]
  titles: [company leader, business leader, general manager, gm, country manager, country head, country director, managing partner, business unit head, business head, division president, regional president, deputy ceo, deputy chief executive, site general manager, co-ceo, managing principal, country lead]
  heads: [ceo, chief executive, chief executive officer, president, managing director, executive director, director general, secretary general, geschäftsführer, geschäftsführerin, directeur général, directrice générale, pdg, amministratore delegato, consejero delegado, gerente general, algemeen directeur, verkställande direktör, chairman and managing director, director gerente, diretor executivo, daglig leder, toimitusjohtaja, prezes, vorstandsvorsitzender, directora general, diretor geral, administrerende direktør, vorstand]
  areas: [general management]
  at:
    - industries: [technology, manufacturing, construction, retail, wholesale, transport, food-drink, consumer-goods, energy, marketing-agencies, media]
      titles: [md]
  duty: run the organisation and answer for its results
  leads: set direction and sign off major spending
  terms: [p&l ownership, company building, scaling a company, executive leadership, running a company, p&l responsibility, full p&l, runs the company, leads the company, leadership team, company vision, executive team, company strategy, overall management, running the business, shareholder value, business unit, ypo, reports to the board, company performance]
  buys: [executive coaching, strategy consulting, executive search]

- id: founder
  name: Founder
  plural: founders
  is: chief-executive
  near: [business-owner]
  titles: [founder, co-founder, entrepreneur, startup founder, serial entrepreneur, social entrepreneur, founder ceo, founder and ceo, indie hacker, bootstrapper, entrepreneur in residence, founder in residence, eir, gründer, gründerin, mitgründer, fondateur, fondatrice, cofondateur, fundador, fundadora, cofundador, oprichter, cofondatrice, cofundadora, fondatore, grundare, medeoprichter, founding director]
  duty: build a company from nothing and make its big calls
  terms: [product market fit, bootstrapping, starting a company, zero to one, first customers, pitch deck, startup life, founded, co-founded, bootstrapped, y combinator, early stage startup, launching a startup, founding team, venture backed, solo founder, first time founder, building in public, stealth startup, exited founder, idea validation, early traction, founder journey]

- id: business-owner
  name: Business owner
  plural: business owners
  is: chief-executive
  near: [founder]
  titles: [business owner, owner, co-owner, proprietor, proprietress, sole proprietor, sole trader, small business owner, owner manager, franchisee, franchise owner, master franchisee, managing member, company director, solopreneur, businessman, businesswoman, inhaber, inhaberin, propriétaire, propietario, eigenaar, titolare, dueño, dueña, propietaria, proprietário, unternehmer, unternehmerin, chef d'entreprise, empresario, ondernemer]
  duty: own the business and decide what it buys
  terms: [small business, family business, running a business, owner managed, self employment, family owned, owner operated, own business, independent business, locally owned, second generation, family run, sole proprietorship, main street business, small firm, side business, third generation, owns and runs, self employed, mom and pop]
  buys: [business insurance, bookkeeping services, business banking]

- id: board-member
  name: Board member
  plural: board members
  near: [adviser, chief-executive]
  titles: [board member, board director, non-executive director, nonexecutive director, non-exec, ned, independent director, trustee, member of the board, board of directors, board of trustees, board observer, supervisory board, board treasurer, honorary treasurer, audit committee chair, vice chair, vice chairman, deputy chair, school governor, aufsichtsrat, verwaltungsrat, consejero, administrateur indépendant, board of governors, lead director, outside director, governing board]
  heads: [chairman, chairwoman, chairperson, board chair, chair of the board, chair of trustees, executive chair, non-executive chair, independent chair]
  at:
    - industries: [charities, foundations, associations, technology, financial-services, manufacturing, retail]
      titles: [chair]
  duty: oversee management and approve major decisions
  terms: [board governance, fiduciary duty, board seat, audit committee, remuneration committee, ceo succession, board meetings, nomination committee, compensation committee, board oversight, board effectiveness, non-executive, board service, nacd, gaicd, directorship, independent oversight, board portfolio, chairing the board, risk committee, trusteeship]
  buys: [board portal, board evaluation, executive search]

- id: chief-of-staff
  name: Chief of staff
  plural: chiefs of staff
  near: [strategy, operations, executive-assistant]
  titles: [chief of staff, deputy chief of staff, founders associate, founder's associate, founder associate, founder's office, founders office, office of the ceo, ceo office, ceo's office, chef de cabinet, chief of staff to the ceo]
  duty: run a leader's priorities and guard their time
  terms: [okr, operating cadence, board materials, executive communications, leadership offsite, rhythm of business, ceo priorities, board deck, leadership meetings, quarterly planning, ceo right hand, executive alignment, decision memos, company goals, executive briefings, cross functional initiatives, investor updates, all hands, annual planning, executive office]

- id: operations
  name: Operations manager
  plural: operations managers
  near: [chief-executive, process-improvement, project-manager, office-manager, supply-chain]
  titles: [operations manager, operations leader, operations executive, business manager, bizops, betriebsleiter, directeur des opérations, director de operaciones, gerente de operaciones, responsable d'exploitation]
  heads: [coo, chief operating officer, chief operations officer, chief administrative officer]
  areas: [operations, business operations, biz ops, operational delivery, corporate services, shared services, global business services]
  duty: keep the day-to-day business running
  leads: own day-to-day delivery and its suppliers
  terms: [standard operating procedures, scaling operations, operating model, capacity planning, back office, operational efficiency, day to day operations, daily operations, sops, operational performance, service delivery, operating plan, operational kpis, multi site operations, streamlining operations, operating budget, internal processes, operational strategy, cost control, running operations, systems and processes]
  buys: [operations software, workflow automation, scheduling software, outsourcing services]

- id: strategy
  name: Strategy lead
  plural: strategy leads
  near: [management-consultant, corporate-development, chief-of-staff]
  titles: [strategy lead, corporate strategist, business strategist, strategy and operations]
  heads: [chief strategy officer]
  areas: [strategy, corporate strategy, business strategy, strategic planning, strategic initiatives, corporate planning, strategic projects, special projects, group strategy, stratégie, unternehmensentwicklung, estrategia]
  duty: work out where the company should compete next
  leads: shape the company's long-range bets
  terms: [market entry, growth strategy, business case, scenario planning, competitive positioning, annual planning, strategic plan, five year plan, long range planning, strategic review, market analysis, portfolio strategy, business model, swot, strategic options, strategy offsite, strategic roadmap, balanced scorecard, strategic priorities, where to play, strategy execution]
  buys: [strategy consulting, industry reports]

- id: corporate-development
  name: Corporate development lead
  plural: corporate development leads
  near: [investment-banker, strategy, private-equity-investor]
  titles: [corporate development lead, acquirer, strategic acquirer, strategic buyer]
  heads: [chief corporate development officer]
  areas: [corporate development, corp dev, corpdev, m&a, mergers and acquisitions, m&a integration, post merger integration]
  duty: find, price and close acquisitions
  leads: decide which companies to pursue and buy
  terms: [acquisition target, divestiture, joint venture, letter of intent, deal sourcing, acquihire, acquisition pipeline, bolt-on acquisition, tuck-in, carve out, inorganic growth, deal structuring, integration planning, synergies, buy side, target screening, acquiring companies, build buy partner, strategic acquisition, m&a strategy, spin off]
  buys: [virtual data room, m&a advisory]

- id: innovation
  name: Innovation manager
  plural: innovation managers
  near: [strategy, corporate-venture-investor, product-manager, research-development]
  titles: [innovation manager, technology scout, startup scout, venture architect, intrapreneur, futurist]
  heads: [chief innovation officer]
  areas: [innovation, open innovation, corporate innovation, new ventures, emerging technology, strategic foresight, innovation lab]
  duty: scout new technology and run pilots with startups
  leads: choose which new ideas get a pilot and a budget
  terms: [proof of concept, pilot programme, design thinking, technology scouting, startup collaboration, venture clienting, innovation pipeline, corporate accelerator, intrapreneurship, ideation, horizon scanning, lean startup, venture building, innovation challenge, startup pilots, innovation portfolio, new business models, trend scouting, idea management, innovation strategy]
  buys: [innovation software, startup pilots, innovation consulting]

- id: transformation
  name: Transformation lead
  plural: transformation leads
  near: [project-manager, consultant, process-improvement, organisation-development, programme-manager]
  titles: [transformation lead, change manager, change consultant, change practitioner]
  heads: [chief transformation officer, chief digital officer]
  areas: [transformation, digital transformation, business transformation, change management, business change, organisational change, digitalisation, digital strategy]
  duty: lead big changes to how an organisation works
  leads: sponsor change programmes and pick their partners
  terms: [prosci, adkar, target operating model, change readiness, modernisation, change impact, kotter, transformation office, change programme, change adoption, ways of working, transformation roadmap, change champions, enterprise transformation, stakeholder buy-in, resistance to change, going digital, transformation programme, digitisation, change agent]
  buys: [management consulting, workflow automation]

- id: franchise-manager
  name: Franchise manager
  plural: franchise managers
  near: [business-owner, partnerships]
  titles: [franchise manager, franchisor, franchise consultant, franchise broker, franchise business consultant]
  areas: [franchising, franchise development, franchise operations, franchise sales]
  duty: recruit franchisees and support their outlets
  terms: [franchise disclosure document, franchise agreement, franchise territory, multi unit, franchise fee, fdd, franchisee recruitment, franchisee support, master franchise, area development, franchise model, franchise my business, discovery day, franchise royalties, operations manual, franchise network, franchise resale, brand standards, franchise expansion, buying a franchise]
  buys: [franchise software]

- id: company-secretary
  name: Company secretary
  plural: company secretaries
  near: [in-house-counsel, compliance]
  titles: [company secretary, corporate secretary, chartered secretary, board secretary, cosec, clerk to the board, governance professional]
  areas: [corporate governance, governance, company secretarial, secretariat]
  duty: run board meetings and keep statutory filings right
  terms: [board minutes, annual general meeting, statutory filing, share register, companies house, entity management, agm, board papers, board resolutions, annual return, governance code, statutory registers, proxy voting, subsidiary governance, confirmation statement, secretarial audit, roc filing, board evaluation, terms of reference, diligent boards, director induction]
  buys: [board portal, entity management software]
