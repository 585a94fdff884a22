# Academics, university staff, librarians and archivists.
- id: professor
  name: Professor
  plural: professors
  near: [researcher]
  titles: [professor, lecturer, associate professor, assistant professor, adjunct professor, visiting professor, research professor, professor emeritus, emeritus professor, professor of practice, faculty member, adjunct faculty, university teacher, teaching fellow, prof, professeur, hoogleraar, privatdozent, maître de conférences, catedrático, catedrática, profesor titular, profesor universitario, professore ordinario, professore associato, professorin, juniorprofessor, dozent, dozentin, universitair docent, enseignant chercheur, academic researcher, academician, university academic, academic]
  at:
    - { industries: [universities], titles: [reader, faculty, instructor, adjunct, chair, department chair, head of department, department head, hod, docent, course leader, programme leader, tutor, profesor, profesora, professora, professore, docente] }
    - { industries: [universities, research-institutes], titles: [academic] }
  industries: [universities]
  duty: teach students and lead research in a subject
  leads: lead a department's teaching and research
  terms: [phd supervision, academic research, syllabus, academia, lecturing, undergraduate teaching, doctoral student, journal article, monograph, tenure track, dissertation, sabbatical, postgraduate teaching, h index, module leader, thesis supervision, research grant, tenured, peer reviewed]
  buys: [textbooks, courseware, lab equipment]

- id: university-leader
  name: University leader
  plural: university leaders
  near: [professor, university-registrar]
  titles: [university leader, dean, associate dean, assistant dean, vice dean, vice provost, associate provost, pro vice chancellor, deputy vice chancellor, university administrator, college principal, decano, decana, dekan, vicerrector, rettore, reitor]
  heads: [provost, vice chancellor, university president, college president]
  areas: [academic affairs]
  at:
    - { industries: [universities], titles: [chancellor, rector, principal, head of school, pvc, dvc, chief academic officer] }
    - { industries: [vocational-training], titles: [principal, vice principal, campus director] }
  industries: [education]
  duty: lead faculties and set academic priorities
  leads: set academic strategy and approve budgets
  terms: [faculty hiring, academic governance, degree programme, higher education, faculty senate, promotion and tenure, academic strategy, aacsb, academic portfolio, programme review, shared governance, university ranking, transnational education, research excellence framework, enrollment growth, branch campus, faculty affairs, university accreditation]
  buys: [online programme management, campus software]

- id: admissions-officer
  name: Admissions officer
  plural: admissions officers
  near: [student-adviser, university-registrar]
  titles: [admissions officer, admissions counselor, admissions counsellor, admissions tutor, student recruiter, admissions consultant, dean of admissions, financial aid counselor]
  areas: [admissions, student recruitment, enrollment management, enrolment management, financial aid, international admissions]
  at:
    - { industries: [education], titles: [enrollment, enrolment, international recruitment, widening participation] }
  industries: [education]
  duty: recruit applicants and decide who gets a place
  leads: own enrolment targets and recruitment spending
  terms: [college admission, application essay, scholarship, open day, mba admission, ucas, common app, slate crm, fafsa, application reading, campus tour, enrollment yield, holistic review, offer holder, college fair, education agent, prospective student, college essay]
  buys: [admissions crm, student marketing, application platform]

- id: university-registrar
  name: University registrar
  plural: university registrars
  near: [admissions-officer]
  titles: [university registrar, academic registrar, controller of examinations, exams officer, examinations officer]
  areas: [student records, academic registry, academic administration]
  at:
    - { industries: [education], titles: [registrar, registry, timetabling, examinations] }
  industries: [education]
  duty: keep student records, timetables and awards
  terms: [academic transcript, course registration, degree audit, ferpa, timetabling, ellucian, degree conferral, transfer credit, academic calendar, exam board, course catalog, hesa, ipeds, enrollment verification, graduation ceremony, academic regulation, degreeworks, invigilation]
  buys: [student information system, timetabling software, proctoring]

- id: student-adviser
  name: Student adviser
  plural: student advisers
  near: [school-counsellor, admissions-officer]
  titles: [student adviser, student advisor, academic advisor, academic adviser, dean of students, international student advisor, student success coach]
  areas: [student affairs, student success, student services, student life, residence life, student experience, academic advising, study abroad, student support]
  at:
    - { industries: [universities], titles: [hall director, resident director, international office] }
  industries: [education]
  duty: help students settle in and finish their studies
  leads: run student services and choose their tools
  terms: [student retention, student wellbeing, campus life, student orientation, student housing, degree planning, academic probation, first year experience, student conduct, residence hall, sevis, student engagement, first generation student, title ix, student organisation, erasmus, disability accommodation, nacada]
  buys: [student success software, student mental health services]

- id: university-careers-adviser
  name: University careers adviser
  plural: university careers advisers
  near: [student-adviser, recruiter]
  titles: [university careers adviser, placement officer, training and placement officer]
  at:
    - { industries: [education], titles: [career, career services, employability, employability adviser, employer relations, employer engagement, placement, career advisor, careers adviser, career counselor, career coach] }
  industries: [education]
  duty: connect students with employers and jobs
  terms: [career fair, graduate outcomes, campus placement, internship programme, work placement, cv clinic, mock interview, campus recruitment, co op program, graduate scheme, first destination, placement year, employer partnership, resume review, student employability, job shadowing, placement drive, career readiness]
  buys: [careers platform]

- id: research-administrator
  name: Research administrator
  plural: research administrators
  near: [researcher, technology-transfer-manager]
  titles: [research administrator, research development officer, research grants officer, pre award specialist, post award specialist]
  areas: [research administration, sponsored programs, sponsored research, research services, research integrity]
  at:
    - { industries: [universities, research-institutes], titles: [research manager, grants manager, grants administrator, research development] }
  duty: help researchers win and manage grants
  terms: [research funding, nih grant, horizon europe, ukri, pre award, nsf, post award, indirect cost, subaward, uniform guidance, effort reporting, full economic costing, erc grant, r01, grant compliance, research ethics, funding call, research contract, cayuse]
  buys: [research management software]

- id: technology-transfer-manager
  name: Technology transfer manager
  plural: technology transfer managers
  near: [research-administrator, partnerships, ip-lawyer, patent-attorney]
  titles: [technology transfer manager, tech transfer officer]
  areas: [technology transfer, tech transfer, knowledge exchange, knowledge transfer, research commercialisation, technology commercialisation, technology licensing]
  at:
    - { industries: [universities, research-institutes], titles: [licensing, commercialisation, industry liaison, new ventures] }
  duty: license inventions and form spin-out companies
  terms: [spinout, spin out, invention disclosure, patent licensing, university ip, industry collaboration, bayh dole, material transfer agreement, autm, academic founder, ktp, sponsored research agreement, technology readiness, translational funding, ip commercialisation, licence negotiation, i corps, university startup, sbir]
  buys: [patent services, ip management software]

- id: librarian
  name: Librarian
  plural: librarians
  near: [archivist]
  titles: [librarian, library assistant, library technician, school librarian, academic librarian, reference librarian, law librarian, library media specialist, cataloguer, cataloger, bibliothécaire, bibliotecario, bibliotecaria, bibliothekar, bibliothekarin]
  heads: [university librarian, chief librarian, city librarian, dean of libraries]
  areas: [library, library services, scholarly communication]
  at:
    - { industries: [libraries], titles: [director, branch manager, collection development, circulation] }
  industries: [libraries]
  duty: build collections and help people find things
  leads: own the library budget and its subscriptions
  terms: [cataloguing, information literacy, interlibrary loan, open access, reference desk, mlis, marc record, dewey, readers advisory, story time, institutional repository, libguides, e resources, collection development, literature search, book lending, cilip, library programming]
  buys: [books, ebooks, journal subscriptions, library software, research databases]

- id: archivist
  name: Archivist
  plural: archivists
  near: [librarian, curator, historian, records-manager]
  titles: [archivist, digital archivist, records officer, archiviste, archivar, archivero]
  areas: [archive, special collections, digital preservation]
  duty: preserve records and make them findable
  terms: [finding aid, retention schedule, historical record, archivesspace, archival description, manuscript collection, reading room, accessioning, rare book, oral history, preservica, old document, archival processing, born digital, photographic archive, dublin core, archive digitisation, provenance research]
  buys: [digitisation services, archival storage]
