# School subjects and kinds of education.
- name: reading and writing
  terms: [phonics, science of reading, early literacy, dyslexia, orton-gillingham, reading intervention, structured literacy, guided reading, english language arts, reading specialist, literacy coach, reading recovery]
- name: mathematics teaching
  terms: [algebra, calculus, numeracy, math teacher, math education, maths mastery, math curriculum, math tutor, nctm, dyscalculia, mathematics education, math coach, gcse maths, teaching mathematics]
- name: science teaching
  terms: [stem education, ngss, science teacher, physics teacher, chemistry teacher, biology teacher, science fair, science curriculum, stem outreach, science education, steam education, science olympiad]
- name: learning to code
  terms: [coding bootcamp, computer science education, code club, first robotics, learn to code, code.org, ap computer science, makerspace, coding for kids, coderdojo, computational thinking, vex robotics]
- name: humanities teaching
  terms: [social studies, history teacher, civics, geography teacher, religious education, model un, debate coach, citizenship education, ap history, humanities teacher, civic education, mock trial]
- name: arts teaching
  terms: [music education, music teacher, art teacher, drama teacher, teaching artist, arts education, abrsm, band director, piano lessons, suzuki method, youth orchestra, el sistema]
- name: English as a second language
  terms: [esl, tefl, tesol, celta, ielts, toefl, english learners, esol, bilingual education, dual language, language school, eal teacher]
- name: special education
  terms: [special education, special needs, iep, senco, ehcp, 504 plan, learning disabilities, inclusive education, special school, learning support, mtss, learning differences]
- name: early years
  terms: [early childhood, early years, preschool, pre-k, eyfs, reggio emilia, kindergarten, daycare, naeyc, nursery school, childminder, school readiness]
- name: alternative schooling
  terms: [montessori, waldorf school, steiner school, homeschool, microschool, forest school, unschooling, project-based learning, home education, democratic school, learning pod, outdoor education]
- name: charter schools and academies
  terms: [charter school, multi-academy trust, academy trust, charter network, charter authorizer, school choice, kipp, charter management organization, founding principal, school founder, academy conversion, magnet school]
- name: independent schools
  terms: [international baccalaureate, ib diploma, international school, boarding school, independent school, private school, igcse, prep school, myp, cambridge international, housemaster, parochial school]
- name: school improvement
  terms: [school improvement, school turnaround, ofsted, instructional coaching, achievement gap, attainment gap, pupil premium, teacher development, special measures, professional learning community, teacher training, instructional leadership]
- name: pupil behaviour and welfare
  terms: [social-emotional learning, positive behavior support, restorative practices, anti-bullying, chronic absenteeism, pastoral care, behavior management, school climate, classroom management, school exclusion, alternative provision, dropout prevention]
- name: university admissions
  terms: [college admissions, college counseling, ucas, common app, sat prep, test prep, oxbridge, college essay, gmat, mba admissions, lsat, mcat, university admissions]
- name: student access and success
  terms: [enrollment management, financial aid, fafsa, student retention, first-generation students, widening participation, college access, academic advising, pell grant, student success, title iv, college completion]
- name: international students
  terms: [study abroad, international students, student exchange, erasmus, nafsa, sevis, transnational education, international student recruitment, branch campus, student visa, fulbright, pathway program]
- name: online courses
  terms: [e-learning, elearning, instructional design, lms, moodle, scorm, articulate storyline, online course, mooc, cohort-based course, kajabi, microlearning, distance learning]
- name: workforce training
  terms: [workforce development, wioa, reskilling, upskilling, job training, employability, trade school, adult education, microcredential, tafe, further education, community college]
- name: academic publishing
  terms: [peer review, open access, scholarly publishing, journal editor, academic journal, university press, preprint, research integrity, scholarly communication, bibliometrics, monograph, open science]
- name: tutoring
  terms: [tutoring, private tutor, high-dosage tutoring, kumon, mathnasium, homework help, 11 plus, exam preparation, tuition center, online tutor, gcse revision, learning loss]
- name: curriculum and exams
  terms: [curriculum design, curriculum development, formative assessment, common core, standardized testing, exam board, instructional materials, scheme of work, competency-based education, proctoring, awarding body, standards alignment]
- name: classroom technology
  terms: [google classroom, chromebook, student information system, powerschool, instructional technology, blended learning, adaptive learning, interactive whiteboard, schoology, classroom technology, personalized learning, nearpod]
- name: gifted education
  terms: [gifted education, gifted and talented, twice-exceptional, gifted students, math olympiad, more able pupils, honors program, academic enrichment, gifted children, mathcounts, advanced learners, nagc]
- name: university accreditation
  terms: [aacsb, regional accreditation, sacscoc, higher learning commission, institutional effectiveness, qaa, teqsa, institutional research, program accreditation, wscuc, abet accreditation, equis accreditation]
- name: academic careers
  terms: [tenure track, tenure review, faculty development, doctoral supervision, dissertation, phd application, academic job market, faculty affairs, phd supervisor, thesis advisor, promotion and tenure, doctoral training]
- name: libraries
  terms: [public library, school library, cataloging, cataloguing, interlibrary loan, mlis, information literacy, library services, collection development, marc21, storytime, academic library]
