# Education and research: places of learning and their suppliers.
- id: education
  name: Education
  one: an education organisation
  field: education
  names: [education, education sector, educational institution, education management, educational services, education administration programs]
  cues: [education, educational, educacion, educacao, bildung]
  hints: [learning, academy, institute]
  terms: [curriculum, student, classroom, teaching, enrollment, literacy, lesson, learner, scholarship, stem education]
  buyers: [school-leader, school-superintendent]

- id: schools
  name: Schools
  parent: education
  one: a school or group of schools
  field: school education
  near: [childcare, tutoring]
  names: [schools, k 12, k12, school district, primary school, secondary school, high school, elementary school, middle school, primary and secondary education, primary secondary education, charter school, private school, independent school, academy trust, international school]
  cues: [school, school district, public schools, high school, elementary, primary school, middle school, grammar school, isd, usd, unified, academy trust, multi academy trust, learning trust, charter academy, primary academy, preparatory, sixth form, school board, board of education, gymnasium, schule, grundschule, lycee, colegio, escuela, escola, liceo, vidyalaya, basisschool]
  hints: [academy, prep, ecole, charter]
  terms: [pupil, lesson plan, special education, gcse, ofsted, iep, phonics, school meals, parent teacher, safeguarding, grade level, homework]
  buyers: [school-leader, school-superintendent, teacher]

- id: universities
  name: Universities
  parent: education
  one: a university or college
  field: higher education
  near: [research-institutes, vocational-training]
  names: [universities, college, higher education, higher ed, academia, business school, law school, medical school, colleges and universities, uni, graduate school]
  cues: [university, college, universidad, universite, universitat, universita, universidade, universiteit, universitet, universiti, universitesi, uniwersytet, hochschule, hogeschool, polytechnic, politecnico, polytechnique, institute of technology, institute of management, business school, school of business, school of management, law school, school of law, college of law, medical school, school of medicine, medical college, school of public health, school of economics, school of engineering, graduate school, iit, iim, suny, cuny]
  hints: [institute, state, faculty, campus]
  terms: [undergraduate, postgraduate, phd, tenure, campus, admissions, alumni, technology transfer, degree program, research grant, study abroad]
  buyers: [professor, procurement, it]

- id: childcare
  name: Childcare
  parent: education
  one: a childcare provider
  field: early years care
  near: [schools]
  names: [childcare, child care, daycare, day care, nursery school, day nursery, preschool, early years, early childhood education, child day care services, kindergarten]
  cues: [childcare, child care, daycare, day care, day nursery, nursery school, preschool, pre school, early learning, kindergarten, montessori, creche, kita, kinderopvang, guarderia, head start, child development center]
  hints: [nursery, kids, little, tots]
  terms: [toddler, eyfs, play based learning, infant care, after school club, nanny, school readiness, child ratio, pre k, wraparound care]
  buyers: [operations, school-leader]

- id: vocational-training
  name: Vocational training
  parent: education
  one: a vocational college or training provider
  field: vocational training
  near: [universities, coaching-training]
  names: [vocational training, trade school, technical college, community college, further education, technical and vocational training, coding bootcamp, apprenticeship provider, vocational school, tafe, workforce development]
  cues: [technical college, community college, tafe, vocational, trade school, bootcamp, training center, career center, apprenticeships, driving school, flight school, berufsschule, further education, technical institute]
  hints: [training, skills, academy]
  terms: [apprenticeship, nvq, trade certificate, reskilling, upskilling, adult education, work placement, job training, btec, career and technical education]

- id: edtech
  name: Edtech
  parent: education
  one: an education technology company
  field: education technology
  near: [software, tutoring]
  names: [edtech, ed tech, education technology, educational technology, e learning, elearning, e learning providers, online learning, online education, educational software]
  cues: [edtech, elearning, e learning, learning technologies, education technology, online learning]
  hints: [learn, learning, edu, class]
  terms: [learning management system, lms, online course, mooc, adaptive learning, learning app, student information system, courseware, virtual classroom, flashcards, proctoring]
  buyers: [engineering-leader, product-manager]

- id: tutoring
  name: Tutoring
  parent: education
  one: a tutoring or language school business
  field: tutoring
  near: [schools, edtech]
  names: [tutoring, tutoring company, test prep, language school, tuition center, private tuition, admissions consulting]
  cues: [tutoring, tutors, tuition, test prep, language school, language center, school of english, nachhilfe, tutorials, coaching classes]
  hints: [learning, prep, math]
  terms: [sat prep, exam preparation, ielts, toefl, one to one lessons, homework help, college essay, esl, eleven plus, revision course]

- id: research-institutes
  name: Research institutes
  parent: education
  one: a research institute
  field: scientific research
  near: [universities, think-tanks]
  names: [research institutes, research services, national lab, national laboratory, research center, research organization, scientific research and development, research lab]
  cues: [research institute, national laboratory, research center, research council, academy of sciences, institute of science, observatory, forschungszentrum, institut de recherche, instituto de investigacion, max planck, fraunhofer, helmholtz]
  hints: [institute, institut, instituto, research, laboratory]
  terms: [basic research, peer review, postdoc, principal investigator, research grant, synchrotron, supercomputer, applied research, particle physics, horizon europe]
  buyers: [researcher, procurement]

- id: libraries
  name: Libraries
  parent: education
  one: a library or archive
  field: library work
  near: [museums, local-government]
  names: [libraries, public library, library service, library system, libraries and archives]
  cues: [library, public library, archives, bibliothek, bibliotheque, biblioteca, bibliotheek, record office]
  terms: [cataloging, interlibrary loan, special collections, library patron, digitization, story time, reference desk, ebook lending, manuscript collection, reading program]
