# Teachers, school leaders and early years staff.
- id: teacher
  name: Teacher
  plural: teachers
  near: [teaching-assistant, tutor]
  titles: [teacher, schoolteacher, school teacher, classroom teacher, class teacher, educator, substitute teacher, supply teacher, relief teacher, lehrer, lehrerin, enseignant, leraar, maestro de escuela, maestra, insegnante, enseignante, lerares, leerkracht, lehrkraft, docente]
  areas: [teaching]
  at:
    - { industries: [schools], titles: [instructor, faculty, professor, ect, nqt, profesor, profesora, professora, professeur, maestro, docent] }
  industries: [schools]
  duty: plan lessons and teach pupils
  terms: [lesson planning, classroom management, pedagogy, pgce, qts, differentiated instruction, parents evening, behaviour management, student assessment, classroom teaching, report card, lesson plan, pupil progress, teaching licence, form tutor, homeroom, project based learning, parent teacher conference, marking homework]
  buys: [classroom resources, teaching materials]

- id: primary-teacher
  name: Primary teacher
  plural: primary teachers
  is: teacher
  near: [early-years-educator]
  titles: [primary teacher, primary school teacher, elementary teacher, elementary school teacher, kindergarten teacher, reception teacher, grade teacher, ks1 teacher, ks2 teacher, reading specialist, literacy specialist, reading teacher, grundschullehrerin, grundschullehrer, professeur des écoles, institutrice, maestra de primaria, reading interventionist, literacy interventionist]
  at:
    - { industries: [schools], titles: [prt, phase leader] }
  industries: [schools]
  duty: teach young children across the subjects
  terms: [phonics, early literacy, numeracy, key stage 2, guided reading, key stage 1, ks2, ks1, learning to read, times tables, science of reading, read write inc, circle time, reading intervention, primary curriculum, spelling and grammar, early maths, reading level]

- id: secondary-teacher
  name: Secondary teacher
  plural: secondary teachers
  is: teacher
  near: [tutor, curriculum-specialist]
  titles: [secondary teacher, secondary school teacher, high school teacher, middle school teacher, maths teacher, mathematics teacher, science teacher, english teacher, history teacher, physics teacher, chemistry teacher, biology teacher, geography teacher, computer science teacher, social studies teacher, art teacher, drama teacher, pe teacher, physical education teacher, stem teacher, economics teacher, post graduate teacher, trained graduate teacher, gymnasiallehrer, studienrat, profesor de secundaria, business studies teacher, ela teacher]
  at:
    - { industries: [schools], titles: [head of department, department head, department chair, head of year, head of sixth form, subject leader, hod, tgt, pgt, science, maths, mathematics, english, humanities, history, physics, chemistry, biology, computing], areas: [mfl, geography, physical education, social studies, drama, modern languages, stem, math] }
  industries: [schools]
  duty: teach a subject and prepare teenagers for exams
  terms: [gcse, advanced placement, international baccalaureate, exam preparation, cbse, scheme of work, ks3, ks4, igcse, sixth form, exam board, algebra, ap calculus, revision session, ib diploma, coursework, aqa, edexcel, mock exam]

- id: special-education-teacher
  name: Special education teacher
  plural: special education teachers
  is: teacher
  near: [behaviour-analyst, teaching-assistant, psychologist]
  titles: [special education teacher, special needs teacher, sen teacher, send teacher, senco, sendco, special educator, learning support teacher, sped teacher, intervention specialist, sonderpädagoge, dyslexia specialist]
  areas: [special education, special educational needs, learning support, special needs]
  at:
    - { industries: [schools], titles: [inclusion, sen, send, student services] }
  duty: teach pupils who need extra support
  leads: run special needs provision and buy its tools
  terms: [iep, ehcp, dyslexia, autism, inclusive education, 504 plan, resource room, learning disability, dyscalculia, orton gillingham, makaton, semh, mtss, self contained classroom, speech and language needs, neurodivergent child, annual review meeting, provision map, differentiated learning]
  buys: [assistive technology, intervention programmes]

- id: teaching-assistant
  name: Teaching assistant
  plural: teaching assistants
  near: [teacher]
  titles: [teaching assistant, teacher aide, teacher assistant, paraprofessional, paraeducator, learning support assistant, classroom assistant, instructional aide, hlta, cover supervisor]
  at:
    - { industries: [schools], titles: [ta, lsa] }
  industries: [education]
  duty: support teachers and students in class
  terms: [small group work, classroom support, one to one support, reading support, behaviour support, playground duty, intervention group, sen support, classroom display, lunchtime supervision, phonics group, pupil support, recess duty, scribing, supporting pupils, cover lesson, push in support, learning support plan]

- id: school-leader
  name: School leader
  plural: school leaders
  near: [school-superintendent, teacher, curriculum-specialist]
  titles: [school leader, school principal, assistant principal, vice principal, deputy principal, high school principal, elementary principal, middle school principal, deputy head teacher, deputy headteacher, assistant headteacher, assistant head teacher, school administrator, school director, school head, schulleiter, proviseur, schulleiterin, directeur d'école, directrice d'école, chef d'établissement, director de colegio, directora de colegio, dirigente scolastico, schooldirecteur, diretor escolar, jefe de estudios]
  heads: [headteacher, head teacher, headmaster, headmistress, head of school, executive headteacher, executive principal]
  at:
    - { industries: [schools], titles: [principal, head, deputy head, assistant head, executive head, director, dean, dean of students, rector, administrator, head of primary, head of secondary, head of upper school, head of lower school, correspondent, ap, dsl, directora, directeur, rektor, conrector] }
  industries: [schools]
  duty: run a school, its staff and its budget
  leads: run a school and approve what it buys
  terms: [school improvement, ofsted, school leadership, pupil outcomes, parent engagement, teacher appraisal, instructional leadership, school culture, npqh, teacher retention, school inspection, governing body, lesson observation, pupil attendance, behaviour policy, school turnaround, student discipline, master schedule, whole school]
  buys: [school software, edtech, curriculum, teacher training, classroom technology, school trips, tutoring, supply teachers]

- id: school-superintendent
  name: School superintendent
  plural: school superintendents
  near: [school-leader, school-business-manager]
  titles: [school superintendent, district superintendent, assistant superintendent of schools, school district administrator, district administrator, district education officer, academy trust leader, school district leader]
  heads: [superintendent of schools, schools chancellor]
  at:
    - { industries: [schools], titles: [superintendent, assistant superintendent, deputy superintendent, associate superintendent, director of education, director of schools, trust ceo] }
  industries: [schools]
  duty: lead a group of schools and set its budget
  leads: approve contracts across a group of schools
  terms: [school district, school board, multi academy trust, title i, district budget, k 12, bond measure, district strategic plan, esser, graduation rate, board of education, district wide, principal supervision, school funding, achievement gap, charter network, academisation, school closure, lcap]
  buys: [edtech, curriculum, student information system, assessment platform, school transport]

- id: school-business-manager
  name: School business manager
  plural: school business managers
  near: [school-leader, finance]
  titles: [school business manager, school business leader, school business official, school business administrator, school office manager, school secretary]
  at:
    - { industries: [schools], titles: [business manager, bursar] }
  industries: [education]
  duty: run a school's money, premises and contracts
  terms: [school budget, school funding, school fees, pupil premium, school premises, sfvs, school census, e rate, school admin, single central record, school procurement, esfa, academy finance, school lettings, dinner money, asbo international, per pupil funding, parentpay]
  buys: [school supplies, school catering, school software, school furniture, school uniforms, cleaning services, playground equipment]

- id: curriculum-specialist
  name: Curriculum specialist
  plural: curriculum specialists
  near: [teacher, learning-development]
  titles: [curriculum specialist, curriculum developer, curriculum designer, curriculum writer, instructional coach, instructional coordinator, literacy coach, teacher trainer, teacher educator, education consultant, educational consultant, school inspector, academic coordinator, education specialist, math coach, numeracy coach]
  heads: [chief academic officer]
  areas: [curriculum, curriculum and instruction, teaching and learning, school improvement]
  at:
    - { industries: [schools], titles: [assessment, instruction, academics], areas: [federal programs] }
  duty: decide what is taught and coach teachers
  leads: choose curricula and teaching materials
  terms: [curriculum design, learning standards, formative assessment, common core, teacher development, scope and sequence, curriculum mapping, ngss, instructional coaching, unit plan, backward design, standards alignment, textbook adoption, professional learning community, universal design learning, teacher cpd, pacing guide, grading rubric]
  buys: [curriculum, textbooks, assessment platform, edtech]

- id: learning-technologist
  name: Learning technologist
  plural: learning technologists
  near: [curriculum-specialist, it]
  titles: [learning technologist, instructional technologist, educational technologist, technology integration specialist, edtech coordinator, lms administrator]
  areas: [instructional technology, educational technology, learning technology, academic technology]
  at:
    - { industries: [schools, universities], titles: [digital learning, online learning, e learning] }
    - { industries: [schools], titles: [technology coach, digital lead] }
  duty: help teachers use technology in their courses
  leads: choose the platforms used for teaching
  terms: [moodle, canvas lms, google classroom, blended learning, virtual learning environment, vle, blackboard learn, brightspace, lecture capture, chromebook, turnitin, lti, flipped classroom, digital pedagogy, h5p, iste, interactive whiteboard, panopto]
  buys: [learning management system, edtech, classroom technology]

- id: school-counsellor
  name: School counsellor
  plural: school counsellors
  near: [therapist, student-adviser]
  titles: [school counsellor, school counselor, guidance counselor, guidance counsellor, college counselor, college counsellor, learning mentor, education welfare officer]
  at:
    - { industries: [schools], titles: [counselor, counsellor, pastoral, pastoral care, college counseling] }
  industries: [schools]
  duty: guide pupils through problems and choices
  terms: [college application, student wellbeing, social emotional learning, bullying, ucas, naviance, common app, pastoral support, college readiness, personal statement, school refusal, asca, course selection, exam stress, restorative practice, fafsa, peer mediation, college essay]
  buys: [college planning software, wellbeing programmes]

- id: early-years-educator
  name: Early years educator
  plural: early years educators
  near: [primary-teacher, nanny]
  titles: [early years educator, early childhood educator, preschool teacher, pre k teacher, nursery teacher, nursery nurse, nursery practitioner, early years practitioner, early years teacher, montessori teacher, childcare worker, daycare teacher, anganwadi worker, erzieherin, erzieher, educadora infantil, auxiliaire de puériculture, pedagogisch medewerker]
  areas: [early years, early childhood, early childhood education]
  at:
    - { industries: [childcare], titles: [teacher, educator, room leader, practitioner] }
  industries: [childcare]
  duty: care for and teach children under five
  terms: [eyfs, child development, play based learning, montessori, school readiness, reggio emilia, forest school, toddler, circle time, key person, learning journal, messy play, kindergarten readiness, potty training, sensory play, emergent curriculum, head start program, preschooler]
  buys: [learning toys]

- id: childcare-manager
  name: Childcare manager
  plural: childcare managers
  near: [early-years-educator, school-leader]
  titles: [childcare manager, daycare director, daycare owner, childcare director, child care director, preschool director, childcare centre manager, day nursery manager, nursery manager, kitaleitung, kita leitung, directrice de crèche]
  at:
    - { industries: [childcare], titles: [director, manager, owner, centre director, centre manager, principal] }
  industries: [childcare]
  duty: run nurseries and keep them licensed and full
  terms: [childcare licensing, staff ratio, funded hours, parent communication, nursery fees, naeyc, ofsted registration, childcare subsidy, nursery occupancy, daycare, brightwheel, procare, eyfs, wraparound care, parent tour, child ratio, cacfp, childcare places]
  buys: [childcare software, play equipment, nursery supplies]

- id: tutor
  name: Tutor
  plural: tutors
  near: [teacher]
  titles: [tutor, private tutor, maths tutor, online tutor, test prep instructor, tuition teacher, academic coach, nachhilfelehrer, profesor particular]
  at:
    - { industries: [tutoring], titles: [instructor, faculty, teacher] }
  duty: teach students singly or in small groups
  terms: [test prep, private tuition, homework help, sat prep, 11 plus, iit jee, tutoring, act prep, gmat, lsat, exam technique, study skills, entrance exam, homeschool, private lesson, gre prep, maths help, neet coaching, common entrance]

- id: language-teacher
  name: Language teacher
  plural: language teachers
  is: teacher
  near: [tutor]
  titles: [language teacher, esl teacher, efl teacher, esol teacher, tefl teacher, eal teacher, english language teacher, esl instructor, language instructor, language tutor, spanish teacher, french teacher, german teacher, mandarin teacher, director of studies, profesor de inglés, profesora de inglés, profesora de español, italian teacher, japanese teacher, arabic teacher]
  duty: teach people to speak another language
  terms: [ielts, toefl, celta, tesol, language learning, cefr, business english, tefl, conversation class, pronunciation, cambridge exam, english learner, learn spanish, learn french, learn english, dele, delf, second language]
  buys: [language learning apps]

- id: vocational-instructor
  name: Vocational instructor
  plural: vocational instructors
  near: [teacher, learning-development]
  titles: [vocational instructor, vocational trainer, vocational teacher, trade instructor, cte teacher, further education lecturer, tafe teacher, nvq assessor, apprenticeship assessor, adult educator, welding instructor, berufsschullehrer, ausbilder]
  areas: [vocational education, career and technical education, adult education]
  at:
    - { industries: [vocational-training], titles: [instructor, trainer, assessor, lecturer, tutor] }
  duty: teach and assess the skills of a trade
  terms: [apprenticeship, nvq, btec, competency assessment, trade qualification, end point assessment, city and guilds, t level, functional skills, adult learner, ged, workshop training, nccer, perkins grant, internal verifier, work based learning, apprenticeship standard, trade school]
