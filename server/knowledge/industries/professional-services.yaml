# Professional services: firms that sell advice, skill or people.
- id: professional-services
  name: Professional services
  one: a professional services firm
  field: professional services
  names: [professional services, professional services firm, business services, professional firm, services firm, administrative and support services, office administration, professional scientific and technical services, b2b services, advisory services, administrative services]
  cues: [professional services]
  hints: [associates, partners, llp, advisory]
  terms: [billable hours, retainer, client engagement, statement of work, utilization rate, time and billing, engagement letter, partner track, fee earner, practice group, client service, fee income, hourly rate, fixed fee, equity partner, managing partner, practice management, client intake, client referrals, professional fees, chargeable hours, work in progress, realization rate, professional services automation, resource planning, pitch and proposal, panel appointment, client portal, value pricing, lateral hire, company formation, corporate secretarial, registered agent, expert witness, partnership model]
  buyers: [operations, finance]

- id: law-firms
  name: Law firms
  parent: professional-services
  one: a law practice
  field: legal practice
  near: [legal-tech]
  names: [law firms, law practice, legal services, legal practice, solicitors firm, big law, biglaw, barristers chambers, legal industry, legal sector, offices of lawyers, magic circle, legal firm, law office, boutique law firm, alternative dispute resolution, solicitors, law]
  cues: [law, law firm, law office, law group, legal, solicitors, attorneys, lawyers, barristers, advocates and solicitors, abogados, avocats, rechtsanwalte, advogados, advocaten, avvocati, studio legale, kanzlei, advokat, advokatbyra, kancelaria, notary, notaires, conveyancing, patent attorneys, advocacia, advokater, advocatenkantoor, hukuk, injury attorneys]
  hints: [llp, pllc, chambers, advocates, counsel, ip]
  terms: [litigation, conveyancing, probate, personal injury, corporate law, intellectual property, employment law, family law, arbitration, legal advice, criminal defense, immigration law, commercial litigation, dispute resolution, class action, divorce, child custody, wills and trusts, patent prosecution, trademark registration, contract drafting, legal counsel, legal representation, legal opinion, medical malpractice, clinical negligence, white collar defense, bankruptcy law, real estate law, commercial law, tax law, labor law, securities law, shareholder agreement, visa application, pro bono, contingency fee, no win no fee, deposition, mediation, lawsuit, outside counsel, legal]
  buyers: [lawyer, operations, it, legal-operations]

- id: accounting-firms
  name: Accounting firms
  parent: professional-services
  one: an accounting firm
  field: accounting practice
  near: [consulting]
  names: [accounting firms, accounting, accountancy, accountancy firm, accounting practice, accountancy practice, cpa firm, audit firm, tax firm, big four, big 4, bookkeeping firm, tax preparation services, accountants, cpa practice, tax practice, auditing firm, tax advisory firm, accounting services, accounting and tax, bookkeeping service]
  cues: [cpa, accountants, accounting, accountancy, chartered accountants, bookkeeping, bookkeepers, tax, auditors, steuerberater, steuerberatung, wirtschaftsprufung, expert comptable, contadores, contabilidade, treuhand, payroll services, expertise comptable, commercialisti, asesoria fiscal, revisionsbyra, regnskap]
  hints: [llp, audit, advisory, ledger, books]
  terms: [statutory audit, tax return, bookkeeping, year end accounts, vat return, tax planning, forensic accounting, management accounts, insolvency, quality of earnings, tax preparation, tax compliance, corporation tax, self assessment, sales tax, transfer pricing, r and d tax, tax credit, audit and assurance, external audit, financial statements, annual accounts, gaap, ifrs, outsourced accounting, outsourced cfo, payroll bureau, bank reconciliation, quickbooks, xero, making tax digital, busy season, tax season, irs audit, bas lodgement, gst return, client accounting, month end close, capital allowances, expat tax]
  buyers: [accountant]

- id: consulting
  name: Consulting
  parent: professional-services
  one: a consulting firm
  field: consulting
  near: [it-services, accounting-firms]
  names: [consulting, consultancy, consulting firm, management consulting, management consultancy, strategy consulting, business consulting and services, advisory firm, mbb, operations consulting, hr consultancy, human resources services, strategic management services, consulting company, advisory boutique, boutique consultancy, strategy firm, business consultancy]
  cues: [consulting, consultancy, consultants, consultoria, consultores, unternehmensberatung, conseil, consulenza, consult]
  hints: [advisory, advisors, strategy, associates, partners]
  terms: [operating model, change management, digital transformation, cost reduction, commercial due diligence, post merger integration, organization design, turnaround, process improvement, growth strategy, corporate strategy, market entry, go to market strategy, business transformation, operational excellence, performance improvement, strategic planning, business case, benchmarking, lean six sigma, restructuring, pricing strategy, procurement consulting, supply chain consulting, hr consulting, risk consulting, economic consulting, public sector consulting, program management office, interim management, scenario planning, market sizing, business model design, case team, consulting engagement, org effectiveness, cost transformation, strategy execution, business advisory, fractional executive, human resources, program development]
  buyers: [consultant, operations]

- id: staffing
  name: Staffing and recruiting
  parent: professional-services
  one: a staffing or recruitment firm
  field: recruitment
  near: [hr-tech]
  names: [staffing and recruiting, staffing, staffing agency, staffing firm, recruitment agency, recruiting firm, recruiting agency, recruitment firm, employment agency, temp agency, labor hire, temporary help services, recruitment company, recruitment consultancy, recruiting company, staffing company, nursing agency, recruitment business, human resources services]
  cues: [staffing, recruitment, recruiting, recruiters, personnel, labor hire, employment agency, resourcing, locums, talent solutions, zeitarbeit, uitzendbureau, temps, placement, personaldienstleistungen, manpower services]
  hints: [talent, people, workforce, careers, interim]
  terms: [temporary staff, contract staffing, permanent placement, temp to hire, candidate sourcing, rpo, contingent workforce, locum, travel nursing, placement fee, temp staff, agency staff, agency workers, agency nurses, locum tenens, per diem staff, supply teacher, direct hire, contract to hire, contingency search, it staffing, healthcare staffing, light industrial staffing, seasonal workers, temporary workers, contractor placement, recruitment process outsourcing, vendor management system, umbrella company, ir35, bill rate, fill rate, candidate pipeline, talent pool, volume hiring, tech recruitment, graduate recruitment, outplacement, shift cover, job order, recruiting, recruitment]
  buyers: [recruiter, operations]

- id: executive-search
  name: Executive search
  parent: staffing
  one: an executive search firm
  field: executive search
  near: [consulting]
  names: [executive search, search firm, executive search firm, executive search services, headhunting, headhunting firm, retained search, headhunters, executive recruiting firm, leadership advisory firm]
  cues: [executive search, search partners, search group, headhunters, search associates, executive recruitment, search consultants]
  hints: [search, leadership]
  terms: [board search, ceo succession, leadership assessment, c suite hiring, talent mapping, longlist, interim executive, executive hiring, non executive appointment, confidential search, ceo search, cfo search, c level search, board recruitment, board appointment, board composition, board effectiveness, leadership advisory, leadership hiring, senior appointments, executive assessment, executive placement, executive onboarding, succession planning, search mandate, search committee, retained assignment, candidate slate, off limits, market mapping, executive referencing, chair search, diverse slate, passive candidates, interim leadership, partner moves, senior hires]

- id: marketing-agencies
  name: Marketing agencies
  parent: professional-services
  one: a marketing or communications agency
  field: agency work
  near: [design-studios, marketing-tech]
  names: [marketing agencies, advertising, advertising agency, ad agency, creative agency, digital agency, media agency, marketing and advertising, advertising services, marketing services, marketing firm, seo agency, growth agency, content agency, social media agency, marketing company, marketing consultancy, performance agency, ppc agency, ad firm, advertising firm, sales and marketing, full service agency, experiential agency]
  cues: [marketing, advertising, creative agency, digital agency, seo, werbeagentur, publicidad, publicite, media agency, brand agency]
  hints: [agency, creative, digital, media, brand, social]
  terms: [ad campaign, media buying, paid social, ppc, search engine optimization, copywriting, influencer campaign, brand strategy, content marketing, out of home, billboard, seo, paid search, paid media, google ads, facebook ads, social media management, email marketing, lead generation, demand generation, performance marketing, conversion optimization, link building, media planning, tv commercial, creative campaign, integrated campaign, brand activation, experiential marketing, influencer marketing, affiliate marketing, inbound marketing, account based marketing, direct marketing, creative brief, agency of record, ad creative, brand campaign, local seo, promotional products, guerrilla marketing, digital marketing]
  buyers: [marketing]

- id: pr-agencies
  name: PR agencies
  parent: marketing-agencies
  one: a public relations agency
  field: public relations
  names: [pr agencies, pr firm, public relations agency, public relations firm, communications agency, comms agency, public relations and communications, public relations and communications services, public affairs firm, lobbying firm, government relations services, pr company, pr consultancy, communications firm, communications consultancy, government relations, public relations, public affairs consultancy]
  cues: [pr, public relations, public affairs, strategic communications, comms, publicity, government relations]
  hints: [communications, strategies]
  terms: [press release, media relations, crisis communications, press coverage, media training, reputation management, lobbying, press launch, earned media, spokesperson, media outreach, media pitching, press office, press kit, press conference, media list, media monitoring, thought leadership, corporate communications, financial pr, consumer pr, tech pr, digital pr, publicity campaign, issues management, stakeholder engagement, analyst relations, executive profiling, share of voice, press trip, embargo, messaging framework, product publicity, book publicity, litigation communications, award submissions, press clippings, media placement, strategic communications]

- id: design-studios
  name: Design studios
  parent: professional-services
  one: a design studio
  field: design practice
  near: [marketing-agencies, interior-design]
  names: [design studios, design agency, design firm, design services, design consultancy, branding agency, branding studio, ux agency, product design firm, industrial design firm, web design agency, creative studio, brand studio, ux studio, design practice, design company]
  cues: [design studio, design agency, graphic design, branding, industrial design, web design, product design]
  hints: [design, studio, creative, graphics]
  terms: [brand identity, logo, typography, packaging design, user experience, prototyping, illustration, wayfinding, service design, rebrand, visual identity, logo design, brand guidelines, brand naming, ui design, ux design, interaction design, web design, website design, app design, design system, design sprint, design thinking, wireframe, usability testing, industrial design, concept design, motion design, editorial design, exhibition design, environmental graphics, infographic, art direction, brand refresh, type design, print design, presentation design, human centered design, design research, iconography, design, graphic design]
  buyers: [designer]

- id: market-research
  name: Market research
  parent: professional-services
  one: a market research firm
  field: market research
  near: [data-analytics, consulting]
  names: [market research, market research firm, research agency, polling firm, pollster, analyst firm, insights agency, research firm, insights firm, survey company, consumer research, polling company]
  cues: [market research, polling, opinion research, consumer research, marktforschung, consumer insights]
  hints: [insights, research, surveys]
  terms: [focus group, consumer panel, opinion poll, brand tracking, survey fieldwork, conjoint, ethnography, mystery shopping, audience measurement, expert network, consumer insights, customer survey, online survey, qualitative research, quantitative research, in depth interviews, segmentation study, concept testing, ad testing, sensory testing, usage and attitude, net promoter, customer satisfaction survey, omnibus survey, survey panel, respondent recruitment, shopper insights, trend forecasting, competitive intelligence, market intelligence, syndicated research, public opinion, exit poll, maxdiff, cati, voice of customer, industry report, retail audit, eye tracking, market study]

- id: translation
  name: Translation
  parent: professional-services
  one: a language services company
  field: translation and localisation
  names: [translation, translation agency, translation and localization, language services, localization company, language service provider, interpreting agency, translation company, translation bureau, localization agency, lsp, localization]
  cues: [translations, translators, localization, language services, interpreting, interpreters, traduction, traducciones, ubersetzungen]
  hints: [lingua, lingo, language]
  terms: [subtitling, dubbing, transcreation, certified translation, machine translation, simultaneous interpreting, translation memory, post editing, multilingual content, transcription, document translation, legal translation, medical translation, technical translation, website localization, software localization, game localization, sworn translation, conference interpreting, consecutive interpreting, telephone interpreting, sign language interpreting, voice over, captioning, terminology management, cat tool, language pair, back translation, internationalization, linguistic testing, linguist, native speaker review, multilingual, audio description, patent translation, language access, desktop publishing, interpreting, proofreading]

- id: outsourcing
  name: Outsourcing
  parent: professional-services
  one: an outsourcing company
  field: outsourced services
  near: [it-services, staffing]
  names: [outsourcing, bpo, business process outsourcing, outsourcing and offshoring, outsourcing and offshoring consulting, call center, contact center, telephone call centers, outsourcer, bpo provider, outsourcing firm, offshoring company, shared services center, answering service]
  cues: [outsourcing, bpo, call center, contact center, teleservices, virtual assistants, answering service]
  hints: [offshore, services]
  terms: [back office, shared services, data entry, offshoring, outsourced support, telemarketing, virtual assistant, document processing, inbound calls, nearshore, customer support outsourcing, outbound calls, call handling, live chat support, multilingual support, average handle time, first call resolution, ivr, appointment setting, telesales, offshore team, offshore staffing, knowledge process outsourcing, finance outsourcing, payroll outsourcing, claims processing, invoice processing, mailroom, document scanning, order processing, after hours answering, virtual receptionist, agent seats, global capability center, managed workforce, customer care, business process, remote staff]
  buyers: [operations, it]

- id: testing-certification
  name: Testing and certification
  parent: professional-services
  one: a testing or certification body
  field: testing and certification
  names: [testing and certification, testing lab, test lab, testing laboratory, certification body, notified body, inspection company, testing inspection and certification, standards body, classification society, test house, inspection body, certifier, calibration lab, analytical lab]
  cues: [certification, testing laboratories, testing services, inspection, calibration, ndt, metrology, test lab, materials testing]
  hints: [testing, analytical, standards]
  terms: [ce marking, iso 9001, non destructive testing, emc testing, product safety testing, calibration, conformity assessment, accreditation, factory audit, type approval, iso 17025, iso 14001, iso certification, ul listing, ukca, fcc testing, materials testing, environmental testing, food testing, water testing, fire testing, vibration testing, failure analysis, ultrasonic testing, weld inspection, pre shipment inspection, third party inspection, supplier audit, social audit, certification audit, metrology, compliance testing, product certification, test report, homologation, tensile testing, microbiological testing, electrical safety testing, pressure testing, biocompatibility testing]
  buyers: [quality]

- id: coaching-training
  name: Coaching and training
  parent: professional-services
  one: a coaching or training business
  field: coaching and training
  near: [consulting, vocational-training]
  names: [coaching and training, professional training and coaching, corporate training, coaching firm, coaching business, training company, training provider, leadership development firm, coaching company, coaching practice, training firm, training consultancy, professional training, corporate training company]
  cues: [coaching, leadership development, corporate training, training solutions, sales training, leadership institute]
  hints: [training, leadership, coach, learning]
  terms: [executive coaching, leadership program, facilitation, team building, career coaching, "360 feedback", soft skills, management training, public speaking course, offsite, leadership development, leadership coaching, business coaching, life coaching, team coaching, sales training, negotiation training, presentation skills, communication training, compliance training, diversity training, manager training, training workshop, in house training, train the trainer, psychometric, disc assessment, emotional intelligence, mastermind group, peer advisory, professional development, instructional design, resilience training, mentoring program, leadership retreat, icf, high potential program, workshop facilitation, safety training, masterclass]
