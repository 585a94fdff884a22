# Human resources, recruiting, training and coaching.

- id: human-resources
  name: HR manager
  plural: HR managers
  near: [recruiter, learning-development, office-manager]
  titles: [hr manager, hr business partner, hrbp, people partner, people business partner, hr generalist, hr consultant, hr leader, people leader, head of people, people director, director of people, vice president of people, vice president people, personnel officer, drh, personalleiter, personalreferent, personalreferentin, chargé rh, responsable rh, people generalist, people adviser, people lead]
  heads: [chro, chief human resources officer, chief people officer, chief hr officer, chief talent officer]
  areas: [human resources, hr, people operations, people and culture, people team, human capital, personnel, employee experience, employee engagement, talent management, people and talent, ressources humaines, recursos humanos, people experience, people and organisation, people services, people strategy, personalwesen]
  at:
    - { industries: [technology, financial-services, professional-services, retail, nonprofits], areas: [people] }
  duty: handle hiring, pay, policies and staff issues
  leads: own people policy and choose HR vendors
  terms: [performance review, employee handbook, staff retention, cipd, shrm, workforce planning, company culture, hr policies, employee onboarding, people strategy, performance management, employee lifecycle, hr compliance, sphr, staff turnover, engagement survey, exit interviews, bamboohr, leave management, hr advice, talent review, staff issues, offboarding, succession planning]
  buys: [hr software, employee benefits, payroll software, wellbeing programme, recruitment services, leadership training, engagement survey, background checks, performance management software, employer of record, employment law advice, employee recognition, team building]

- id: compensation-benefits
  name: Compensation and benefits manager
  plural: compensation and benefits managers
  is: human-resources
  near: [payroll]
  titles: [compensation and benefits manager, compensation consultant, reward manager, benefits administrator, stock plan administrator]
  areas: [compensation, benefits, compensation and benefits, total rewards, reward, employee benefits, remuneration, executive compensation, employee wellbeing, workplace wellbeing, comp and ben, c&b]
  duty: design pay scales and benefit plans
  leads: choose benefit providers and set pay policy
  terms: [salary benchmarking, pay bands, equity compensation, pay equity, job evaluation, bonus plan, salary bands, salary survey, radford, merit cycle, incentive plan, long term incentives, open enrolment, job architecture, pay transparency, benefits package, compensation philosophy, rsu, salary review, flexible benefits, job levelling]
  buys: [employee benefits, health insurance, wellbeing programme, salary data, employee assistance programme, workplace pension]

- id: employee-relations
  name: Employee relations specialist
  plural: employee relations specialists
  is: human-resources
  near: [employment-lawyer]
  titles: [employee relations specialist, workplace investigator]
  areas: [employee relations, labour relations, industrial relations, workplace relations]
  duty: handle grievances, discipline and union talks
  terms: [grievance, disciplinary, workplace investigation, redundancy, works council, disciplinary hearing, performance improvement plan, misconduct, union negotiations, collective bargaining, absence management, harassment complaint, acas, dismissal, er cases, workplace conflict, collective consultation, tupe, layoffs, workplace bullying]

- id: hr-systems
  name: HR systems manager
  plural: HR systems managers
  is: human-resources
  near: [erp-consultant, data-analyst]
  titles: [hr systems manager]
  areas: [hris, hr systems, hr technology, people analytics, people systems, hr analytics, hr operations]
  duty: run the software and data behind HR
  leads: choose and roll out HR software
  terms: [workday, successfactors, headcount reporting, attrition analysis, hris implementation, workday hcm, oracle hcm, ukg, dayforce, hibob, personio, visier, hr data, hr dashboards, employee self service, workforce analytics, hcm implementation, hr reporting, hr shared services, employee records]
  buys: [hr software, people analytics software]

- id: diversity-inclusion
  name: Diversity and inclusion lead
  plural: diversity and inclusion leads
  near: [human-resources]
  titles: [diversity and inclusion lead, dei consultant, edi lead, inclusion manager]
  heads: [chief diversity officer]
  areas: [diversity and inclusion, dei, deib, diversity, diversity equity and inclusion, equality diversity and inclusion, inclusion and belonging, employment equity, de&i, d&i, equity and inclusion, inclusion and diversity]
  duty: make hiring and promotion fairer
  terms: [employee resource group, inclusive hiring, pay gap, unconscious bias, neurodiversity, inclusive leadership, affinity groups, anti racism, gender equity, lgbtq inclusion, disability inclusion, allyship, diversity training, inclusive culture, underrepresented talent, racial equity, affirmative action, inclusion strategy, diverse hiring, cultural competence]
  buys: [inclusion training, guest speakers]

- id: global-mobility
  name: Global mobility manager
  plural: global mobility managers
  is: human-resources
  near: [immigration-lawyer, immigration-adviser]
  titles: [global mobility manager, relocation consultant, relocation specialist]
  areas: [global mobility, international mobility, relocation, expatriate services]
  duty: move employees between countries
  terms: [international assignment, work permit, expat package, employer of record, tax equalisation, employee relocation, expatriates, assignees, visa sponsorship, shadow payroll, secondment, relocation package, destination services, repatriation, mobility policy, posted workers, cross border workers, relocating staff, hiring abroad, expat payroll]
  buys: [relocation services, immigration services, serviced apartments]

- id: recruiter
  name: Recruiter
  plural: recruiters
  near: [human-resources]
  titles: [recruiter, talent partner, talent acquisition partner, sourcer, talent sourcer, recruitment consultant, staffing consultant, head of talent, resourcer, recruiting coordinator, employment consultant, placement consultant, ta partner, ta manager, ta lead, head of ta, chargé de recrutement, reclutador]
  areas: [recruiting, recruitment, talent acquisition, talent, resourcing, staffing, employer brand, talent sourcing]
  at:
    - industries: [staffing]
      titles: [consultant, partner, managing consultant, principal, associate, director, branch manager, founder]
  industries: [staffing]
  duty: find candidates and steer them through hiring
  leads: own hiring plans and choose recruiting tools
  terms: [candidate sourcing, interviewing, job offer, talent pipeline, linkedin recruiter, open roles, full cycle recruiting, boolean search, candidate experience, screening candidates, job descriptions, requisitions, time to hire, applicant tracking, volume hiring, permanent placement, temp staffing, rpo, hiring plan, passive candidates, offer negotiation, filling roles, job ads]
  buys: [applicant tracking system, job advertising, assessment tools, background checks, recruitment services, sourcing tools, interview software]

- id: technical-recruiter
  name: Technical recruiter
  plural: technical recruiters
  is: recruiter
  titles: [technical recruiter, tech recruiter, it recruiter, engineering recruiter, technical sourcer, it recruitment consultant]
  areas: [technical recruiting, tech recruitment, it recruitment]
  duty: find and hire engineers and other technical staff
  terms: [hiring engineers, coding interview, developer hiring, technical screening, it contractors, engineering hiring, tech hiring, hiring developers, sourcing engineers, github sourcing, hackerrank, tech talent, it staffing, bench sales, corp to corp, technical interviews, engineering roles, staff augmentation, software recruitment, product hiring]

- id: executive-recruiter
  name: Executive recruiter
  plural: executive recruiters
  is: recruiter
  titles: [executive recruiter, headhunter, head hunter, search consultant, executive search consultant, search partner, personalberater]
  areas: [executive search, executive recruiting, leadership hiring, board search]
  at:
    - industries: [executive-search]
      titles: [consultant, partner, managing partner, client partner, principal, associate, director, managing director, researcher, founder]
  industries: [executive-search]
  duty: find and place senior leaders
  leads: lead searches for executives and board members
  terms: [retained search, c-suite hiring, board appointment, leadership assessment, headhunting, ceo search, cfo search, executive hiring, leadership search, talent mapping, search mandate, aesc, senior appointments, executive placement, confidential search, executive assessment, longlist, board recruitment, senior hires, executive talent]

- id: campus-recruiter
  name: Campus recruiter
  plural: campus recruiters
  is: recruiter
  titles: [campus recruiter, graduate recruiter, university recruiter]
  areas: [campus recruiting, university recruiting, graduate recruitment, early careers, early talent, emerging talent, university relations]
  duty: hire interns and new graduates
  terms: [internship programme, graduate scheme, career fair, assessment centre, apprentice hiring, campus hiring, new grad hiring, intern hiring, graduate programme, campus events, on campus interviews, intern conversion, rotational programme, student outreach, campus ambassadors, entry level hiring, school leavers, campus placements, summer interns, target schools]

- id: learning-development
  name: Learning and development manager
  plural: learning and development managers
  near: [corporate-trainer, human-resources, organisation-development, learning-technologist]
  titles: [learning and development manager, training manager, training coordinator, training officer, learning partner, learning consultant, head of learning]
  heads: [chief learning officer]
  areas: [learning and development, l&d, training and development, talent development, leadership development, people development, training, capability development, corporate learning]
  duty: plan the training that staff receive
  leads: own the training budget and pick its providers
  terms: [training needs analysis, upskilling, management training, competency framework, onboarding programme, instructional design, learning strategy, lms, kirkpatrick, addie, blended learning, manager training, reskilling, staff training, learning pathways, high potential programme, corporate academy, articulate storyline, training budget, employee development, apprenticeship levy]
  buys: [corporate training, learning management system, executive coaching, e-learning, leadership training, workshops]

- id: corporate-trainer
  name: Corporate trainer
  plural: corporate trainers
  near: [learning-development, executive-coach]
  titles: [corporate trainer, facilitator, workshop facilitator, sales trainer, leadership trainer, technical trainer, soft skills trainer, training consultant, sales coach]
  areas: [facilitation]
  at:
    - { industries: [coaching-training], titles: [trainer] }
  industries: [coaching-training]
  duty: teach workplace skills and lead workshops
  terms: [workshop design, train the trainer, team offsite, team building, presentation skills, running workshops, training delivery, facilitating workshops, soft skills, sales training, negotiation training, disc profile, in-house training, classroom training, leadership workshops, retreat facilitation, communication skills training, lego serious play, experiential learning, masterclass]

- id: organisation-development
  name: Organisation development consultant
  plural: organisation development consultants
  near: [human-resources, transformation, executive-coach]
  titles: [organisation development consultant, od consultant, culture consultant, leadership consultant, organisational psychologist, business psychologist]
  areas: [organisation development, organisational development, organisation design, organisational design, organisational effectiveness]
  duty: reshape teams, structures and culture
  terms: [reorganisation, culture change, team effectiveness, psychometrics, succession planning, org design, spans and layers, culture transformation, hogan assessment, mbti, team dynamics, psychological safety, organisational health, culture assessment, company values, leadership assessment, team alignment, org structure, systems thinking, organisational behaviour]

- id: executive-coach
  name: Executive coach
  plural: executive coaches
  near: [business-coach, career-coach, adviser]
  titles: [executive coach, leadership coach, ceo coach, founder coach, team coach, management coach, communication coach, public speaking coach, certified coach, professional coach]
  areas: [executive coaching, leadership coaching]
  at:
    - { industries: [coaching-training, consulting], titles: [coach], areas: [coaching] }
  industries: [coaching-training]
  duty: help leaders grow through one-to-one coaching
  terms: [icf, 360 feedback, executive presence, leadership skills, first time manager, coaching executives, coaching leaders, coaching ceos, coaching founders, pcc, emcc, leadership transition, team coaching, emotional intelligence, imposter syndrome, difficult conversations, co-active, leadership style, coaching engagement, leadership presence]

- id: business-coach
  name: Business coach
  plural: business coaches
  is: adviser
  near: [executive-coach, consultant]
  titles: [business coach, business mentor, business adviser, small business adviser, startup coach, eos implementer, vistage chair, business counsellor, pitch coach]
  areas: [business coaching]
  industries: [coaching-training]
  duty: help owners plan and grow their businesses
  terms: [business plan, peer advisory group, growth plan, mastermind, coaching business owners, entrepreneurial operating system, scaling up method, actioncoach, vistage, small business coaching, owner dependence, quarterly rocks, accountability partner, business mentoring, profit improvement, ceo peer group, sbdc, mastermind group, business growth coaching, profit first]

- id: career-coach
  name: Career coach
  plural: career coaches
  near: [recruiter, executive-coach, university-careers-adviser]
  titles: [career coach, career counsellor, career adviser, career consultant, resume writer, cv writer, interview coach, outplacement consultant, job coach, employability adviser]
  areas: [career coaching, career services, outplacement, employability]
  duty: help people choose and land their next job
  terms: [career change, resume, cv review, interview preparation, salary negotiation, job search, career transition, career pivot, linkedin profile, cover letter, mock interview, resume writing, cv writing, career planning, career direction, return to work, career advice, job hunting, career clarity, career guidance, redundancy support]

- id: life-coach
  name: Life coach
  plural: life coaches
  near: [career-coach, executive-coach]
  titles: [life coach, mindset coach, personal development coach, confidence coach, adhd coach, productivity coach, relationship coach, transformational coach, parenting coach, dating coach]
  areas: [life coaching]
  duty: help people set personal goals and keep to them
  terms: [goal setting, work life balance, self confidence, personal growth, limiting beliefs, life purpose, mindset work, life transitions, personal development, self esteem, habit change, feeling stuck, burnout recovery, positive psychology, self discovery, overcoming procrastination, values work, transformational coaching, midlife change, inner critic]
