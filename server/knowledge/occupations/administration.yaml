# Office support, projects and the running of everyday work.

- id: executive-assistant
  name: Executive assistant
  plural: executive assistants
  near: [office-manager, administrator, chief-of-staff]
  titles: [executive assistant, personal assistant, ea, pa to, ea to the ceo, assistant to the ceo, assistant to the president, executive assistant to the ceo, personal assistant to the ceo, executive secretary, executive business partner, administrative business partner, executive coordinator, private secretary, management assistant, assistante de direction, exec pa, executive administrator, executive support officer, assistenz der geschäftsführung, assistant de direction, asistente ejecutiva]
  areas: [executive support]
  duty: manage a leader's diary and who gets into it
  terms: [diary management, calendar management, travel booking, inbox management, gatekeeping, complex calendars, managing diaries, travel arrangements, travel itineraries, expense reports, c-suite support, meeting preparation, meeting scheduling, board packs, confidential correspondence, executive scheduling, supporting the ceo, offsite logistics, manage my calendar, minute taking, briefing packs]
  buys: [corporate gifts, executive travel, travel booking, private dining, chauffeur service, meeting venues, flowers]

- id: virtual-assistant
  name: Virtual assistant
  plural: virtual assistants
  is: executive-assistant
  near: [administrator, bookkeeper]
  titles: [virtual assistant, online business manager, remote assistant, freelance pa, virtual pa, virtual executive assistant]
  duty: handle admin remotely for several clients
  terms: [remote admin, inbox triage, appointment setting, client onboarding, admin support, virtual assistance, inbox management, email management, calendar management, outsourced admin, online admin, admin tasks, freelance admin, remote support services, travel booking, crm updates, chasing invoices, calendly, dubsado, honeybook, admin overload]

- id: office-manager
  name: Office manager
  plural: office managers
  near: [facilities, executive-assistant, administrator, operations, bookkeeper, human-resources]
  titles: [office manager, office coordinator, office administrator, workplace coordinator, office supervisor, administration manager, admin manager, administrative manager, office lead, head of administration, director of administration, büroleiter, studio coordinator]
  areas: [office management, office services, office operations, workplace experience, employee services]
  duty: run the office and order what it needs
  terms: [office move, office admin, front office, team events, office vendors, runs the office, office relocation, ordering supplies, office budget, front desk, desk booking, meeting rooms, office upkeep, landlord liaison, visitor management, office supplies, mailroom, company socials, office logistics, new starter setup, office administration]
  buys: [office supplies, office furniture, office catering, office snacks, office coffee, office cleaning, printers, office plants, stationery, water coolers, fruit delivery, courier service, team building, staff lunches, photocopiers, vending machines, office movers]

- id: administrator
  name: Administrative assistant
  plural: administrative assistants
  near: [office-manager, executive-assistant]
  titles: [administrative assistant, admin assistant, administrator, secretary, receptionist, office assistant, office clerk, clerk, clerical officer, administrative officer, admin officer, administrative coordinator, team assistant, data entry clerk, data entry operator, typist, sachbearbeiter, admin executive, back office executive, administrative specialist, administrative associate, business support officer, auxiliar administrativo, secrétaire, mailroom clerk]
  areas: [administration, data entry]
  duty: keep records, schedules and paperwork in order
  terms: [minute taking, reception desk, microsoft office, clerical support, general admin, administrative support, answering phones, switchboard, greeting visitors, word processing, mail merge, audio typing, photocopying, incoming post, record keeping, paperwork, office filing, booking appointments, secretarial, updating spreadsheets]

- id: project-manager
  name: Project manager
  plural: project managers
  near: [programme-manager, agile-coach]
  titles: [project manager, project coordinator, project lead, project leader, project director, project officer, delivery manager, delivery lead, it project manager, technical project manager, digital project manager, projektleiter, projektmanager, chef de projet, jefe de proyecto, gerente de proyectos, projectleider, project administrator, head of delivery, head of projects, director of projects, delivery head]
  areas: [project management, project delivery, pmo, project management office]
  duty: deliver projects on time and on budget
  leads: own project delivery and how it is staffed
  terms: [pmp, prince2, gantt chart, project plan, raid log, scope management, jira, critical path, work breakdown structure, ms project, smartsheet, project schedule, project budget, status reporting, risk log, project charter, scope creep, project governance, milestone tracking, pmbok, capm, project lifecycle, managing projects, resource planning]
  buys: [project management software, resource planning software, time tracking software, collaboration software]

- id: programme-manager
  name: Programme manager
  plural: programme managers
  is: project-manager
  near: [transformation, product-manager]
  titles: [programme manager, technical program manager, tpm, engineering program manager, programme director, programme lead, delivery director]
  areas: [programme management, programme delivery, technical program management]
  duty: steer several linked projects to one outcome
  leads: answer for large programmes and their budgets
  terms: [managing successful programmes, benefits realisation, dependency management, programme governance, cross functional delivery, pgmp, programme board, programme roadmap, workstreams, cross team dependencies, steering committee, project portfolio, programme plan, stage gate, multi year programme, programme assurance, launch readiness, programme risk, tranche planning, portfolio governance]
  buys: [project management software]

- id: agile-coach
  name: Agile coach
  plural: agile coaches
  near: [project-manager, product-manager, transformation]
  titles: [agile coach, scrum master, release train engineer, agile delivery manager, iteration manager, kanban coach, agilist, agile practitioner]
  areas: [agile, agile delivery, agile transformation]
  duty: help teams plan and ship in short cycles
  terms: [scrum, kanban, scaled agile, sprint planning, retrospective, psm, daily standup, sprint review, backlog refinement, story points, pi planning, agile ceremonies, burndown, team velocity, flow metrics, agile maturity, removing impediments, icagile, agile ways, business agility, scrum teams]

- id: business-analyst
  name: Business analyst
  plural: business analysts
  near: [data-analyst, product-manager, project-manager]
  titles: [business analyst, business systems analyst, systems analyst, functional analyst, requirements analyst, requirements engineer, business architect, it business analyst, technical business analyst, analyste fonctionnel]
  areas: [business analysis, business architecture]
  duty: turn business needs into system requirements
  terms: [requirements gathering, process mapping, bpmn, user acceptance testing, gap analysis, cbap, business requirements, functional specification, requirements elicitation, acceptance criteria, use case modelling, brd, babok, iiba, uml, visio, traceability matrix, user stories, process flows, requirements workshops, uat]

- id: process-improvement
  name: Process improvement specialist
  plural: process improvement specialists
  near: [operations, transformation, continuous-improvement, business-analyst, management-consultant]
  titles: [process improvement specialist, six sigma black belt, master black belt, process owner, process analyst, operations consultant]
  areas: [process improvement, business improvement, process excellence, business excellence, business process, service improvement]
  duty: find waste in how work is done and remove it
  terms: [lean six sigma, dmaic, process mining, process redesign, cost reduction, green belt, black belt, value stream mapping, process reengineering, process optimisation, streamlining processes, removing bottlenecks, cycle time, root cause analysis, celonis, sipoc, process standardisation, efficiency savings, kaizen, workflow redesign]

- id: records-manager
  name: Records manager
  plural: records managers
  near: [privacy, administrator, archivist, librarian]
  titles: [records manager, document controller, knowledge manager, information manager, foi officer, records clerk]
  areas: [records management, knowledge management, document control, information management, freedom of information]
  duty: organise an organisation's documents and know-how
  terms: [retention schedule, sharepoint, document management, intranet, records retention, edrms, file plan, foia, foi request, legal hold, records disposal, aconex, transmittals, document register, iso 15489, opentext, knowledge sharing, document digitisation, controlled documents, information lifecycle]
  buys: [document management software, document scanning, shredding, offsite storage, knowledge base software]

- id: corporate-travel-manager
  name: Corporate travel manager
  plural: corporate travel managers
  near: [procurement, office-manager, travel-agent, executive-assistant]
  titles: [corporate travel manager, travel buyer, global travel manager, travel and expense manager]
  areas: [corporate travel, business travel]
  duty: set travel policy and negotiate supplier rates
  terms: [travel policy, travel management company, negotiated hotel rates, duty of care, concur, travel programme, travel spend, online booking tool, airline contracts, hotel rfp, gbta, navan, egencia, traveller tracking, travel risk, preferred hotels, corporate fares, travel and expense, per diem, crew travel]
  buys: [travel management, corporate hotel rates, serviced apartments, car hire, travel insurance, business flights]
