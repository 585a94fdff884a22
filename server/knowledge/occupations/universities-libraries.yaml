# Academics, university staff, librarians and archivists.
- id: professor
  name: Professor
  plural: professors
  near: [researcher]
  titles: [professor, lecturer, academic, associate professor, assistant professor, adjunct professor, visiting professor, research professor, professor emeritus, emeritus professor, professor of practice, faculty member, adjunct faculty, university teacher, teaching fellow, prof, professeur, hoogleraar, privatdozent, maître de conférences]
  at:
    - { industries: [universities], titles: [reader, faculty, instructor, adjunct, chair, department chair, head of department, department head, hod, docent, course leader, programme leader, tutor] }
  industries: [universities]
  duty: teach students and lead research in a subject
  leads: lead a department's teaching and research
  terms: [tenure, phd supervision, academic research, peer review, syllabus, academia]

- id: university-leader
  name: University leader
  plural: university leaders
  near: [professor]
  titles: [university leader, dean, associate dean, assistant dean, vice dean, vice provost, associate provost, pro vice chancellor, deputy vice chancellor, university administrator, college principal]
  heads: [provost, vice chancellor, university president, college president]
  areas: [academic affairs]
  at:
    - { industries: [universities], titles: [chancellor, rector, principal, head of school, pvc, dvc, chief academic officer] }
    - { industries: [vocational-training], titles: [principal, vice principal, campus director] }
  industries: [education]
  duty: lead faculties and set academic priorities
  leads: set academic strategy and approve budgets
  terms: [accreditation, faculty hiring, academic governance, degree programme, higher education]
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
  terms: [college admission, application essay, scholarship, open day, mba admission]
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
  terms: [academic transcript, course registration, degree audit, ferpa, timetabling]
  buys: [student information system, timetabling software, proctoring]

- id: student-adviser
  name: Student adviser
  plural: student advisers
  near: [school-counsellor, admissions-officer]
  titles: [student adviser, student advisor, academic advisor, academic adviser, dean of students, international student advisor, student success coach]
  areas: [student affairs, student success, student services, student life, residence life, student experience, academic advising, study abroad, student support]
  industries: [education]
  duty: help students settle in and finish their studies
  leads: run student services and choose their tools
  terms: [student retention, student wellbeing, campus life, student orientation, student housing]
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
  terms: [career fair, graduate outcomes, campus placement, internship programme, work placement]

- id: research-administrator
  name: Research administrator
  plural: research administrators
  near: [researcher, technology-transfer-manager]
  titles: [research administrator, research development officer, research grants officer, pre award specialist, post award specialist]
  areas: [research administration, sponsored programs, sponsored research, research services, research integrity]
  at:
    - { industries: [universities, research-institutes], titles: [research manager, grants manager, grants administrator, research development] }
  duty: help researchers win and manage grants
  terms: [research funding, nih grant, horizon europe, ukri, pre award, nsf]

- id: technology-transfer-manager
  name: Technology transfer manager
  plural: technology transfer managers
  near: [research-administrator, partnerships]
  titles: [technology transfer manager, tech transfer officer]
  areas: [technology transfer, tech transfer, knowledge exchange, knowledge transfer, research commercialisation, technology commercialisation, technology licensing]
  at:
    - { industries: [universities, research-institutes], titles: [licensing, commercialisation, industry liaison, new ventures] }
  duty: license inventions and form spin-out companies
  terms: [spinout, spin out, invention disclosure, patent licensing, university ip, industry collaboration]

- id: librarian
  name: Librarian
  plural: librarians
  near: [archivist]
  titles: [librarian, library assistant, library technician, school librarian, academic librarian, reference librarian, law librarian, library media specialist, cataloguer, cataloger, bibliothécaire]
  heads: [university librarian, chief librarian, city librarian, dean of libraries]
  areas: [library, library services, scholarly communication]
  at:
    - { industries: [libraries], titles: [director, branch manager, collection development, circulation] }
  duty: build collections and help people find things
  leads: own the library budget and its subscriptions
  terms: [cataloguing, information literacy, interlibrary loan, open access, reference desk]
  buys: [books, ebooks, journal subscriptions, library software, research databases]

- id: archivist
  name: Archivist
  plural: archivists
  near: [librarian, curator]
  titles: [archivist, digital archivist, records officer]
  areas: [archive, special collections, digital preservation]
  duty: preserve records and make them findable
  terms: [digitisation, finding aid, retention schedule, historical record, provenance]
