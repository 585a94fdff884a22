# Education and research: places of learning and their suppliers.
- id: education
  name: Education
  one: an education organisation
  field: education
  names: [education, education sector, educational institution, education management, educational services, education administration programs, education company, education provider, education organization, education nonprofit]
  cues: [education, educational, educacion, educacao, bildung]
  hints: [learning, academy, institute]
  terms: [curriculum, student, classroom, teaching, enrollment, literacy, lesson, learner, scholarship, stem education, pedagogy, curriculum design, learning outcomes, student outcomes, student success, student achievement, student engagement, student wellbeing, teacher training, teacher retention, numeracy, exams, standardized testing, formative assessment, attainment gap, achievement gap, education policy, educational equity, inclusive education, lifelong learning, blended learning, distance learning, project based learning, academic year, syllabus, educators, instructional materials, homeschooling, college access, dyslexia]
  buyers: [school-leader, school-superintendent]

- id: schools
  name: Schools
  parent: education
  one: a school or group of schools
  field: school education
  near: [childcare, tutoring]
  names: [schools, k 12, k12, school district, primary school, secondary school, high school, elementary school, middle school, primary and secondary education, primary secondary education, charter school, private school, independent school, academy trust, international school, school system, public school, state school, boarding school, prep school, grammar school, charter network, school network, multi academy trust, school board, sixth form, special school]
  cues: [school, school district, public schools, high school, elementary, primary school, middle school, grammar school, isd, usd, unified, academy trust, multi academy trust, learning trust, charter academy, primary academy, preparatory, sixth form, school board, board of education, gymnasium, schule, grundschule, lycee, colegio, escuela, escola, liceo, vidyalaya, basisschool, realschule, gesamtschule, skola, skole, szkola, sekolah, scuola]
  hints: [academy, prep, ecole, charter]
  terms: [pupil, lesson plan, special education, gcse, ofsted, iep, phonics, school meals, parent teacher, safeguarding, grade level, homework, a levels, key stage, international baccalaureate, advanced placement, common core, national curriculum, sen support, pupil premium, title i, mtss, social emotional learning, classroom management, school improvement, school leadership, school safety, school attendance, chronic absenteeism, report card, school uniform, school trip, school year, school governors, pta, parent engagement, substitute teacher, high schoolers, middle schoolers, english learners, reading intervention, schoolchildren]
  buyers: [school-leader, school-superintendent, teacher, school-business-manager]

- id: universities
  name: Universities
  parent: education
  one: a university or college
  field: higher education
  near: [research-institutes, vocational-training]
  names: [universities, college, higher education, higher ed, academia, business school, law school, medical school, colleges and universities, uni, graduate school, research university, liberal arts college, state university, academic institution, polytechnic, russell group, ivy league]
  cues: [university, college, universidad, universite, universitat, universita, universidade, universiteit, universitet, universiti, universitesi, uniwersytet, hochschule, hogeschool, polytechnic, politecnico, polytechnique, institute of technology, institute of management, business school, school of business, school of management, law school, school of law, college of law, medical school, school of medicine, medical college, school of public health, school of economics, school of engineering, graduate school, iit, iim, suny, cuny]
  hints: [institute, state, faculty, campus]
  terms: [undergraduate, postgraduate, phd, tenure, campus, admissions, alumni, technology transfer, degree program, research grant, study abroad, bachelors degree, masters degree, doctoral, mba program, graduate program, faculty, lecture, semester, dissertation, academic research, academic affairs, student affairs, student recruitment, student retention, international students, financial aid, tuition fees, residence hall, student union, provost, registrar, alumni relations, university advancement, executive education, academic advising, ucas, title ix, research excellence, college students, course credit]
  buyers: [professor, procurement, it, university-leader]

- id: childcare
  name: Childcare
  parent: education
  one: a childcare provider
  field: early years care
  near: [schools]
  names: [childcare, child care, daycare, day care, nursery school, day nursery, preschool, early years, early childhood education, child day care services, kindergarten, nursery, childcare center, daycare center, nursery group, childcare provider, early learning center, creche, nanny agency]
  cues: [childcare, child care, daycare, day care, day nursery, nursery school, preschool, pre school, early learning, kindergarten, montessori, creche, kita, kinderopvang, guarderia, head start, child development center, kindertagesstatte, barnehage, forskola, jardin infantil]
  hints: [nursery, kids, little, tots]
  terms: [toddler, eyfs, play based learning, infant care, after school club, nanny, school readiness, child ratio, pre k, wraparound care, preschoolers, early learning, early childhood, child development, under fives, baby room, montessori, reggio emilia, forest school, head start, childminder, babysitting, au pair, backup care, funded hours, childcare subsidy, childcare places, long day care, before school care, after school care, holiday club, summer camp, playgroup, circle time, sensory play, potty training, naeyc, working parents, nursery fees, kindergarten readiness]
  buyers: [operations, school-leader, childcare-manager]

- id: vocational-training
  name: Vocational training
  parent: education
  one: a vocational college or training provider
  field: vocational training
  near: [universities, coaching-training]
  names: [vocational training, trade school, technical college, community college, further education, technical and vocational training, coding bootcamp, apprenticeship provider, vocational school, tafe, workforce development, fe college, rto, cosmetology and barber schools, flight training, secretarial schools, driving school, career college, culinary school, skills provider]
  cues: [technical college, community college, tafe, vocational, trade school, bootcamp, training center, career center, apprenticeships, driving school, flight school, berufsschule, further education, technical institute]
  hints: [training, skills, academy]
  terms: [apprenticeship, nvq, trade certificate, reskilling, upskilling, adult education, work placement, job training, btec, career and technical education, apprentices, pre apprenticeship, traineeship, t levels, skills bootcamp, skills training, trade training, vocational qualification, industry certification, microcredential, associate degree, adult learners, ged, employability, job readiness, job placement, workforce training, career pathways, career changers, cdl training, welding course, forklift training, cna training, cosmetology, driving lessons, end point assessment, apprenticeship levy, wioa, skills gap, work based learning]

- id: edtech
  name: Edtech
  parent: education
  one: an education technology company
  field: education technology
  near: [software, tutoring]
  names: [edtech, ed tech, education technology, educational technology, e learning, elearning, e learning providers, online learning, online education, educational software, learning platform, education software, education platform, education startup, course platform]
  cues: [edtech, elearning, e learning, learning technologies, education technology, online learning]
  hints: [learn, learning, edu, class]
  terms: [learning management system, lms, online course, mooc, adaptive learning, learning app, student information system, courseware, virtual classroom, flashcards, proctoring, language learning app, math app, reading app, educational games, gamified learning, microlearning, personalized learning, ai tutor, digital curriculum, digital textbook, online assessment, online exam, plagiarism detection, gradebook, classroom software, school management software, parent communication app, interactive whiteboard, lecture capture, course authoring, scorm, learning analytics, learning experience platform, digital credentials, cohort based course, online degree, video lessons, study app, learn to code, quiz platform]
  buyers: [engineering-leader, product-manager]

- id: tutoring
  name: Tutoring
  parent: education
  one: a tutoring or language school business
  field: tutoring
  near: [schools, edtech]
  names: [tutoring, tutoring company, test prep, language school, tuition center, private tuition, admissions consulting, tutoring agency, tutoring center, learning center, fine arts schools, music school, cram school]
  cues: [tutoring, tutors, tuition, test prep, language school, language center, school of english, nachhilfe, tutorials, coaching classes]
  hints: [learning, prep, math]
  terms: [sat prep, exam preparation, ielts, toefl, one to one lessons, homework help, college essay, esl, eleven plus, revision course, private tutor, online tutoring, math tutoring, maths tuition, reading tutoring, high dosage tutoring, small group tuition, act prep, gmat, gre, lsat, mcat, jee, neet, entrance exam, mock exam, practice test, study skills, academic coaching, college counseling, college applications, personal statement, oxbridge, english lessons, business english, language lessons, language courses, music lessons, piano lessons, after school enrichment]

- id: research-institutes
  name: Research institutes
  parent: education
  one: a research institute
  field: scientific research
  near: [universities, think-tanks]
  names: [research institutes, research services, national lab, national laboratory, research center, research organization, scientific research and development, research lab, research institution, science institute, research facility, government lab, science and engineering, research council]
  cues: [research institute, national laboratory, research center, research council, academy of sciences, institute of science, observatory, forschungszentrum, institut de recherche, instituto de investigacion, max planck, fraunhofer, helmholtz]
  hints: [institute, institut, instituto, research, laboratory]
  terms: [basic research, peer review, postdoc, principal investigator, research grant, synchrotron, supercomputer, applied research, particle physics, horizon europe, scientific research, fundamental research, biomedical research, research fellowship, research consortium, research infrastructure, research funding, core facility, beamline, particle accelerator, telescope, astronomy, astrophysics, materials science, oceanography, polar research, field station, scientific publication, preprint, open science, citizen science, grant proposal, erc grant, technology readiness, knowledge transfer, interdisciplinary research, scientific computing, visiting scientist, research ethics, ffrdc, research]
  buyers: [researcher, procurement]

- id: libraries
  name: Libraries
  parent: education
  one: a library or archive
  field: library work
  near: [museums, local-government]
  names: [libraries, public library, library service, library system, libraries and archives, academic library, university library, archives, library district]
  cues: [library, public library, archives, bibliothek, bibliotheque, biblioteca, bibliotheek, record office]
  terms: [cataloging, interlibrary loan, special collections, library patron, digitization, story time, reference desk, ebook lending, manuscript collection, reading program, library card, library catalog, library branch, book lending, circulation desk, collection development, marc records, dewey, opac, integrated library system, discovery layer, institutional repository, digital preservation, finding aid, archival, microfilm, genealogy, reading room, summer reading, bookmobile, information literacy, readers advisory, e resources, journal subscriptions, open access, makerspace, self issue, librarianship, legal deposit]
  buyers: [librarian]
