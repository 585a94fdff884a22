# Office support, projects and the running of everyday work.

- id: executive-assistant
  name: Executive assistant
  plural: executive assistants
  near: [office-manager, administrator, chief-of-staff]
  titles: [executive assistant, personal assistant, ea, pa to, ea to the ceo, assistant to the ceo, assistant to the president, executive assistant to the ceo, personal assistant to the ceo, executive secretary, executive business partner, administrative business partner, executive coordinator, private secretary, management assistant, assistante de direction]
  areas: [executive support]
  duty: manage a leader's diary and who gets into it
  terms: [diary management, calendar management, travel booking, inbox management, gatekeeping]
  buys: [corporate gifts, executive travel]

- id: virtual-assistant
  name: Virtual assistant
  plural: virtual assistants
  is: executive-assistant
  titles: [virtual assistant, online business manager, remote assistant, freelance pa, virtual pa]
  duty: handle admin remotely for several clients
  terms: [remote admin, inbox triage, appointment setting, client onboarding, admin support]

- id: office-manager
  name: Office manager
  plural: office managers
  near: [facilities, executive-assistant, administrator]
  titles: [office manager, office coordinator, office administrator, workplace coordinator, office supervisor, administration manager, admin manager, administrative manager]
  areas: [office management, office services, office operations, workplace experience, employee services]
  duty: run the office and order what it needs
  terms: [office move, office admin, front office, team events, office vendors]
  buys: [office supplies, office furniture, office catering, office snacks, office coffee, office cleaning, printers, office plants]

- id: administrator
  name: Administrative assistant
  plural: administrative assistants
  near: [office-manager, executive-assistant]
  titles: [administrative assistant, admin assistant, administrator, secretary, receptionist, office assistant, office clerk, clerk, clerical officer, administrative officer, admin officer, administrative coordinator, team assistant, data entry clerk, data entry operator, typist, sachbearbeiter]
  areas: [administration, data entry]
  duty: keep records, schedules and paperwork in order
  terms: [filing, minute taking, correspondence, reception desk, microsoft office]

- id: project-manager
  name: Project manager
  plural: project managers
  near: [programme-manager, agile-coach]
  titles: [project manager, project coordinator, project lead, project leader, project director, project officer, delivery manager, delivery lead, it project manager, technical project manager, digital project manager, projektleiter, projektmanager, chef de projet]
  areas: [project management, project delivery, pmo, project management office]
  duty: deliver projects on time and on budget
  leads: own project delivery and how it is staffed
  terms: [pmp, prince2, gantt chart, project plan, raid log, scope management, jira]
  buys: [project management software]

- id: programme-manager
  name: Programme manager
  plural: programme managers
  is: project-manager
  near: [transformation, product-manager]
  titles: [programme manager, technical program manager, tpm, engineering program manager, programme director, programme lead, delivery director]
  areas: [programme management, programme delivery, technical program management]
  duty: steer several linked projects to one outcome
  leads: answer for large programmes and their budgets
  terms: [managing successful programmes, benefits realisation, dependency management, programme governance, cross functional delivery]

- id: agile-coach
  name: Agile coach
  plural: agile coaches
  near: [project-manager]
  titles: [agile coach, scrum master, release train engineer, agile delivery manager, iteration manager, kanban coach]
  areas: [agile, agile delivery, agile transformation]
  duty: help teams plan and ship in short cycles
  terms: [scrum, kanban, scaled agile, sprint planning, retrospective]

- id: business-analyst
  name: Business analyst
  plural: business analysts
  near: [data-analyst, product-manager, project-manager]
  titles: [business analyst, business systems analyst, systems analyst, functional analyst, requirements analyst, requirements engineer, business architect]
  areas: [business analysis, business architecture]
  duty: turn business needs into system requirements
  terms: [requirements gathering, process mapping, bpmn, user acceptance testing, gap analysis, cbap]

- id: process-improvement
  name: Process improvement specialist
  plural: process improvement specialists
  near: [operations, transformation]
  titles: [process improvement specialist, six sigma black belt, master black belt, process owner, process analyst, operations consultant]
  areas: [process improvement, business improvement, process excellence, business excellence, business process, service improvement]
  duty: find waste in how work is done and remove it
  terms: [lean six sigma, dmaic, process mining, process redesign, cost reduction]

- id: records-manager
  name: Records manager
  plural: records managers
  near: [privacy, administrator]
  titles: [records manager, document controller, knowledge manager, information manager, foi officer]
  areas: [records management, knowledge management, document control, information management, freedom of information]
  duty: organise an organisation's documents and know-how
  terms: [retention schedule, sharepoint, document management, taxonomy, intranet]
  buys: [document management software, document scanning, shredding]

- id: corporate-travel-manager
  name: Corporate travel manager
  plural: corporate travel managers
  near: [procurement, office-manager]
  titles: [corporate travel manager, travel buyer, global travel manager, travel and expense manager]
  areas: [corporate travel, business travel]
  duty: set travel policy and negotiate supplier rates
  terms: [travel policy, travel management company, negotiated hotel rates, duty of care, concur]
  buys: [travel management, corporate hotel rates, serviced apartments]
