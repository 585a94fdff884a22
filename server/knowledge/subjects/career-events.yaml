# Things that people have done or lived through in a company or a career.
- name: going public
  terms: [ipo, going public, company public, went public, initial public offering, s-1, direct listing, nasdaq listing, nyse listing, ipo roadshow, spac, stock market flotation, sox readiness, aim listing, asx listing, taken public, took public]
- name: selling a company
  terms: [exited founder, successful exit, acquired by, sold my company, sold a company, sold their company, sold the company, sold the business, sold a business, selling my business, sell my business, sell my company, trade sale, exit planning, earn-out, sell-side m&a, business sale, acquihire, exit strategy, founded and sold, built and sold]
- name: buying companies
  terms: [buy-side m&a, bolt-on, add-on acquisition, tuck-in, roll-up, buy and build, acquisition strategy, acquire competitors, mergers and acquisitions, m&a, quality of earnings, acquisition pipeline]
- name: merger integration
  terms: [post-merger integration, post-merger, post-acquisition, merger integration, acquisition integration, m&a integration, integration management office, synergy capture, integrated acquisitions, day one readiness, cost synergies, merger]
- name: carve-outs
  terms: [carve-out, divestiture, divestment, demerger, corporate spin-off, transition services agreement, tsa exit, separation management, divested, non-core assets, business separation, hive-off]
- name: buying a small business
  terms: [search fund, entrepreneurship through acquisition, self-funded searcher, buy a business, buying a business, bought a business, acquisition entrepreneur, seller financing, seller note, independent sponsor, bizbuysell, management buy-in]
- name: turnarounds
  terms: [turnaround, turned around, returned to profit, return to profitability, restored profitability, back to profit, loss-making, chief restructuring officer, 13-week cash flow, distressed business, business recovery, cash crisis, struggling business, operational restructuring, business turnaround]
- name: rapid scaling
  terms: [hypergrowth, hyper-growth, blitzscaling, scale-up, scaling up, scaled the company, scaled the team, scaled from, rapid growth, tripled revenue, doubled headcount, inc 5000, fast 500, growing pains]
- name: bootstrapping
  terms: [bootstrapped, bootstrapping, bootstrapper, self-funded startup, indie hacker, microconf, tinyseed, no outside funding, without outside capital, micro-saas, ramen profitable, customer-funded]
- name: early-stage company building
  terms: [zero to one, 0 to 1, product-market fit, founding engineer, founding team, first employee, early employee, first hire, minimum viable product, mvp development, customer discovery, lean startup, first customers]
- name: co-founding
  terms: [technical co-founder, open to co-founding, co-founding, co-founder matching, seeking co-founder, entrepreneur in residence, founder in residence, exploring startup ideas, entrepreneur first, next venture, south park commons, co-found]
- name: open to work
  terms: [open to work, opentowork, open to opportunities, seeking new opportunities, between roles, job seeker, actively looking, available immediately, recently laid off, seeking next role, open to offers, looking for work, seeking employment]
- name: fractional work
  terms: [fractional, fractional cfo, fractional cmo, fractional cto, fractional coo, part-time cfo, virtual cfo, outsourced cfo, portfolio career, vciso, part-time executive, portfolio fd]
- name: interim management
  terms: [interim management, interim manager, interim ceo, interim cfo, interim executive, interim director, interim assignment, maternity cover, acting ceo, interim leadership, interim coo, interim head]
- name: career change
  terms: [career change, career changer, career pivot, career transition, changed careers, switched careers, switching careers, second career, retrained as, career switcher, encore career, mid-career switch]
- name: returning to work
  terms: [career break, returnship, returner, return to practice, women returners, back from maternity, irelaunch, career re-entry, career gap, stay-at-home parent, working mother, working parent]
- name: leaving academia
  terms: [leaving academia, left academia, academia to industry, alt-ac, former academic, ex-academic, former postdoc, phd to industry, recovering academic, post-academic, former professor, non-academic career]
- name: leaving the military
  terms: [military transition, transitioning veteran, skillbridge, ex-military, ex-forces, service leaver, army veteran, navy veteran, air force veteran, marine corps veteran, hiring our heroes, military to civilian, veteran-owned, military veteran]
- name: public speaking
  terms: [keynote, keynote speaker, public speaking, tedx, ted talk, conference speaker, panelist, panellist, toastmasters, speakers bureau, emcee, after-dinner speaker, motivational speaker, panel moderator, guest speaker]
- name: expert witness work
  terms: [expert witness, expert testimony, testifying expert, litigation support, daubert, expert report, medico-legal, testified, single joint expert, cpr part 35, deposition testimony, expert evidence]
- name: mentoring
  terms: [mentor, mentoring, mentorship, mentee, mentored, score volunteer, adplist, startup mentor, career guidance, peer mentoring, sounding board, mentorcruise]
- name: board service
  terms: [non-executive director, independent director, board seat, audit committee, remuneration committee, compensation committee, nacd, gaicd, board governance, corporate governance, nominating committee, chartered director, board chair]
- name: charity trusteeship
  terms: [charity trustee, nonprofit board, board of trustees, trusteeship, school governor, honorary treasurer, boardsource, charity governance, volunteer board, charity commission, chair of trustees, board treasurer]
- name: family business succession
  terms: [family business, family-owned, succession planning, second-generation, third-generation, fourth-generation, family enterprise, generational transition, family governance, family firm, family-run, business succession, family constitution]
- name: employee ownership
  terms: [esop, employee ownership, employee-owned, employee ownership trust, worker cooperative, worker-owned, worker co-op, nceo, steward ownership, employee buyout, mondragon, esop trustee]
- name: international expansion
  terms: [international expansion, market entry, expand overseas, expanding abroad, global expansion, country launch, us expansion, european expansion, emea expansion, apac expansion, foreign subsidiary, internationalization strategy, overseas office]
- name: opening new sites
  terms: [new store opening, pre-opening, site selection, store rollout, second location, multi-site rollout, grand opening, new restaurant opening, opening team, de novo clinic, new unit opening, hotel opening, opened new locations]
- name: factory start-ups
  terms: [greenfield plant, plant start-up, new factory, factory build, production ramp, plant commissioning, line transfer, plant relocation, gigafactory, greenfield facility, manufacturing scale-up, plant expansion]
- name: crisis communications
  terms: [crisis communications, crisis management, reputation management, issues management, pr crisis, crisis pr, reputational risk, damage control, holding statement, media storm, bad press, crisis response plan, media crisis]
- name: product recalls
  terms: [product recall, food recall, recall management, mock recall, field safety notice, market withdrawal, cpsc, safety recall, field corrective action, contamination incident, recall readiness, recall crisis]
- name: layoffs
  terms: [layoff, reduction in force, redundancies, redundancy consultation, downsizing, warn act, outplacement, severance, workforce reduction, plant closure, collective consultation, rightsizing]
- name: rebranding
  terms: [rebrand, rebranding, rebranded, brand refresh, brand repositioning, brand architecture, visual identity, brand identity, brand naming, brand relaunch, logo design, brand guidelines]
- name: organisational change
  terms: [change management, prosci, adkar, kotter, organization design, target operating model, culture change, transformation office, reorganization, business transformation, organizational development, change leadership]
- name: writing a book
  terms: [published author, bestselling author, book deal, book proposal, ghostwriter, ghostwriting, wrote a book, writing a book, debut author, query letter, first book, wrote the book, book manuscript]
- name: startup failure
  terms: [failed startup, startup failure, wound down, wind-down, winding down, out of runway, startup post-mortem, company shutdown, closed my business, failed founder, startup pivot, business failure]
- name: university spin-outs
  terms: [spin-out, university spinoff, technology transfer, tech transfer office, research commercialization, i-corps, icure, autm, academic founder, invention disclosure, lab to market, knowledge transfer partnership]
- name: remote teams
  terms: [remote-first, distributed team, fully remote, hybrid working, async work, remote culture, employer of record, deel, remote workforce, digital nomad, flexible working, four-day week]
- name: offshoring
  terms: [offshoring, nearshoring, offshore team, nearshore, global capability center, shared services center, captive center, global business services, offshore development, staff augmentation, bpo, offshore delivery]
- name: business continuity
  terms: [business continuity, disaster recovery, iso 22301, operational resilience, bcdr, tabletop exercise, business impact analysis, continuity planning, cbcp, contingency planning, pandemic planning, mbci]
- name: cost cutting
  terms: [cost reduction, cost cutting, cut costs, zero-based budgeting, cost takeout, margin improvement, spend analysis, should-cost, cost transformation, overhead reduction, profit improvement, cost-out]
- name: running for office
  terms: [ran for office, run for office, running for office, political campaign, canvassing, gotv, actblue, ngp van, voter outreach, ballot initiative, parliamentary candidate, election campaign, winred]
- name: first-time leadership
  terms: [first-time manager, first-time ceo, new managers, manager training, first 90 days, emerging leaders, stepping into management, ic to manager, supervisor training, high-potential program, new ceo, frontline leadership]
- name: making partner
  terms: [made partner, making partner, equity partner, partner track, partnership track, lateral partner, salaried partner, promoted to partner, partner promotion, partner buy-in, portable book, partner compensation]
- name: going freelance
  terms: [freelance, freelancer, freelancing, self-employed, solopreneur, independent consultant, went independent, going solo, sole trader, upwork, ir35, side hustle]
- name: starting a practice
  terms: [private practice, solo practice, practice owner, practice ownership, own practice, practice acquisition, practice start-up, practice transition, solo practitioner, practice buy-in, practice sale, squat practice]
- name: leaving clinical work
  terms: [non-clinical career, leaving medicine, physician entrepreneur, former nurse, former physician, clinician turned, doctor turned, nurse turned, clinical entrepreneur, clinician founder, left clinical practice, nurse entrepreneur]
- name: leaving teaching
  terms: [former teacher, ex-teacher, teacher turned, transitioning teacher, leaving teaching, left teaching, former educator, educator turned, left the classroom, former headteacher, teacher transition, leaving the classroom]
- name: moving abroad
  terms: [relocation services, expat, expatriate, moved abroad, moving abroad, international assignment, overseas posting, working abroad, golden visa, emigrated, overseas secondment, living abroad]
- name: job searching
  terms: [resume writing, cv writing, interview coaching, salary negotiation, career coaching, job search, mock interview, linkedin profile, interview prep, offer negotiation, resume review, case interview]
- name: serial founding
  terms: [serial entrepreneur, serial founder, repeat founder, second-time founder, 2x founder, 3x founder, 4x founder, two-time founder, three-time founder, multiple exits, two exits, three exits]
- name: advisory boards
  terms: [advisory board, startup advisor, board advisor, strategic advisor, advisory shares, advisory roles, advises startups, advising startups, advisor to founders, board observer, advises founders, advisory council]
- name: teaching on the side
  terms: [guest lecturer, adjunct, visiting lecturer, guest lecture, executive in residence, professor of practice, visiting professor, executive education, industry fellow, visiting faculty, part-time lecturer, sessional lecturer]
- name: facilitation
  terms: [workshop facilitation, facilitator, design sprint, liberating structures, lego serious play, strategy offsite, board retreat, graphic facilitation, team building, design thinking, strategic planning retreat, world cafe]
- name: business operating systems
  terms: [okr, eos implementer, entrepreneurial operating system, balanced scorecard, eos integrator, rockefeller habits, operating cadence, 4dx, strategy execution, operating rhythm, open-book management, v2mom]
- name: joint ventures
  terms: [joint venture, strategic alliance, alliance management, co-development, teaming agreement, jv partner, consortium agreement, joint development agreement, oem partnership, co-marketing, strategic partnerships, jv formation]
- name: building communities
  terms: [community building, community manager, online community, discord server, meetup organizer, user group, community-led growth, slack community, cmx, ambassador program, mighty networks, alumni network]
