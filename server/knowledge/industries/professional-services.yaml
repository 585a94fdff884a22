# Professional services: firms that sell advice, skill or people.
- id: professional-services
  name: Professional services
  one: a professional services firm
  field: professional services
  names: [professional services, professional services firm, business services, professional firm]
  cues: [professional services]
  hints: [associates, partners, llp, advisory]
  terms: [billable hours, retainer, client engagement, statement of work, utilization rate, time and billing, engagement letter, partner track, fee earner, practice group]
  buyers: [operations, finance]

- id: law-firms
  name: Law firms
  parent: professional-services
  one: a law practice
  field: legal practice
  near: [legal-tech]
  names: [law firms, law practice, legal services, legal practice, solicitors firm, big law, biglaw, barristers chambers, legal industry, legal sector, offices of lawyers, magic circle]
  cues: [law, law firm, law office, law group, legal, solicitors, attorneys, lawyers, barristers, advocates and solicitors, abogados, avocats, rechtsanwalte, advogados, advocaten, avvocati, studio legale, kanzlei, advokat, advokatbyra, kancelaria, notary, notaires, conveyancing, patent attorneys]
  hints: [llp, pllc, chambers, advocates, counsel, ip]
  terms: [litigation, conveyancing, probate, personal injury, corporate law, intellectual property, employment law, family law, arbitration, legal advice, criminal defense, immigration law]
  buyers: [lawyer, operations, it]

- id: accounting-firms
  name: Accounting firms
  parent: professional-services
  one: an accounting firm
  field: accounting practice
  near: [consulting]
  names: [accounting firms, accounting, accountancy, accountancy firm, accounting practice, accountancy practice, cpa firm, audit firm, tax firm, big four, big 4, bookkeeping firm, tax preparation services]
  cues: [cpa, accountants, accounting, accountancy, chartered accountants, bookkeeping, bookkeepers, tax, auditors, steuerberater, steuerberatung, wirtschaftsprufung, expert comptable, contadores, contabilidade, treuhand, payroll services]
  hints: [llp, audit, advisory, ledger, books]
  terms: [statutory audit, tax return, bookkeeping, year end accounts, vat return, tax planning, forensic accounting, management accounts, insolvency, quality of earnings]
  buyers: [accountant]

- id: consulting
  name: Consulting
  parent: professional-services
  one: a consulting firm
  field: consulting
  near: [it-services, accounting-firms]
  names: [consulting, consultancy, consulting firm, management consulting, management consultancy, strategy consulting, business consulting and services, advisory firm, mbb, operations consulting, hr consultancy, human resources services]
  cues: [consulting, consultancy, consultants, consultoria, consultores, unternehmensberatung, conseil, consulenza, consult]
  hints: [advisory, advisors, strategy, associates, partners]
  terms: [operating model, change management, digital transformation, cost reduction, commercial due diligence, post merger integration, organization design, turnaround, process improvement, growth strategy]
  buyers: [consultant, operations]

- id: staffing
  name: Staffing and recruiting
  parent: professional-services
  one: a staffing or recruitment firm
  field: recruitment
  near: [hr-tech]
  names: [staffing and recruiting, staffing, staffing agency, staffing firm, recruitment agency, recruiting firm, recruiting agency, recruitment firm, employment agency, temp agency, labor hire, temporary help services]
  cues: [staffing, recruitment, recruiting, recruiters, personnel, labor hire, employment agency, resourcing, locums, talent solutions, zeitarbeit, uitzendbureau, temps, placement]
  hints: [talent, people, workforce, careers, interim]
  terms: [temporary staff, contract staffing, permanent placement, temp to hire, candidate sourcing, rpo, contingent workforce, locum, travel nursing, placement fee]
  buyers: [recruiter, operations]

- id: executive-search
  name: Executive search
  parent: staffing
  one: an executive search firm
  field: executive search
  names: [executive search, search firm, executive search firm, executive search services, headhunting, headhunting firm, retained search]
  cues: [executive search, search partners, search group, headhunters, search associates, executive recruitment, search consultants]
  hints: [search, leadership]
  terms: [board search, ceo succession, leadership assessment, c suite hiring, talent mapping, longlist, interim executive, executive hiring, non executive appointment, confidential search]

- id: marketing-agencies
  name: Marketing agencies
  parent: professional-services
  one: a marketing or communications agency
  field: agency work
  near: [design-studios, marketing-tech]
  names: [marketing agencies, advertising, advertising agency, ad agency, creative agency, digital agency, media agency, marketing and advertising, advertising services, marketing services, marketing firm, seo agency, growth agency, content agency, social media agency]
  cues: [marketing, advertising, creative agency, digital agency, seo, werbeagentur, publicidad, publicite, media agency, brand agency]
  hints: [agency, creative, digital, media, brand, social]
  terms: [ad campaign, media buying, paid social, ppc, search engine optimization, copywriting, influencer campaign, brand strategy, content marketing, out of home, billboard]
  buyers: [marketing]

- id: pr-agencies
  name: PR agencies
  parent: marketing-agencies
  one: a public relations agency
  field: public relations
  names: [pr agencies, pr firm, public relations agency, public relations firm, communications agency, comms agency, public relations and communications, public relations and communications services, public affairs firm, lobbying firm, government relations services]
  cues: [pr, public relations, public affairs, strategic communications, comms, publicity, government relations]
  hints: [communications, strategies]
  terms: [press release, media relations, crisis communications, press coverage, media training, reputation management, lobbying, press launch, earned media, spokesperson]

- id: design-studios
  name: Design studios
  parent: professional-services
  one: a design studio
  field: design practice
  near: [marketing-agencies, interior-design]
  names: [design studios, design agency, design firm, design services, design consultancy, branding agency, branding studio, ux agency, product design firm, industrial design firm]
  cues: [design studio, design agency, graphic design, branding, industrial design, web design, product design]
  hints: [design, studio, creative, graphics]
  terms: [brand identity, logo, typography, packaging design, user experience, prototyping, illustration, wayfinding, service design, rebrand]
  buyers: [designer]

- id: market-research
  name: Market research
  parent: professional-services
  one: a market research firm
  field: market research
  near: [data-analytics, consulting]
  names: [market research, market research firm, research agency, polling firm, pollster, analyst firm, insights agency]
  cues: [market research, polling, opinion research, consumer research, marktforschung, consumer insights]
  hints: [insights, research, surveys]
  terms: [focus group, consumer panel, opinion poll, brand tracking, survey fieldwork, conjoint, ethnography, mystery shopping, audience measurement, expert network]

- id: translation
  name: Translation
  parent: professional-services
  one: a language services company
  field: translation and localisation
  names: [translation, translation agency, translation and localization, language services, localization company, language service provider, interpreting agency]
  cues: [translations, translators, localization, language services, interpreting, interpreters, traduction, traducciones, ubersetzungen]
  hints: [lingua, lingo, language]
  terms: [subtitling, dubbing, transcreation, certified translation, machine translation, simultaneous interpreting, translation memory, post editing, multilingual content, transcription]

- id: outsourcing
  name: Outsourcing
  parent: professional-services
  one: an outsourcing company
  field: outsourced services
  near: [it-services, staffing]
  names: [outsourcing, bpo, business process outsourcing, outsourcing and offshoring, outsourcing and offshoring consulting, call center, contact center, telephone call centers]
  cues: [outsourcing, bpo, call center, contact center, teleservices, virtual assistants, answering service]
  hints: [offshore, services]
  terms: [back office, shared services, data entry, offshoring, outsourced support, telemarketing, virtual assistant, document processing, inbound calls, nearshore]
  buyers: [operations, it]

- id: testing-certification
  name: Testing and certification
  parent: professional-services
  one: a testing or certification body
  field: testing and certification
  names: [testing and certification, testing lab, test lab, testing laboratory, certification body, notified body, inspection company, testing inspection and certification, standards body, classification society]
  cues: [certification, testing laboratories, testing services, inspection, calibration, ndt, metrology, test lab, materials testing]
  hints: [testing, analytical, standards]
  terms: [ce marking, iso 9001, non destructive testing, emc testing, product safety testing, calibration, conformity assessment, accreditation, factory audit, type approval]
  buyers: [quality]

- id: coaching-training
  name: Coaching and training
  parent: professional-services
  one: a coaching or training business
  field: coaching and training
  near: [consulting, vocational-training]
  names: [coaching and training, professional training and coaching, corporate training, coaching firm, coaching business, training company, training provider, leadership development firm]
  cues: [coaching, leadership development, corporate training, training solutions, sales training, leadership institute]
  hints: [training, leadership, coach, learning]
  terms: [executive coaching, leadership program, facilitation, team building, career coaching, "360 feedback", soft skills, management training, public speaking course, offsite]
