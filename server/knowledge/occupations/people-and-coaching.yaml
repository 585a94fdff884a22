# Human resources, recruiting, training and coaching.

- id: human-resources
  name: HR manager
  plural: HR managers
  near: [recruiter, learning-development]
  titles: [hr manager, hr business partner, hrbp, people partner, people business partner, hr generalist, hr consultant, hr leader, people leader, head of people, people director, director of people, vice president of people, vice president people, personnel officer, drh, personalleiter]
  heads: [chro, chief human resources officer, chief people officer, chief hr officer, chief talent officer]
  areas: [human resources, hr, people operations, people and culture, people team, human capital, personnel, employee experience, employee engagement, talent management, people and talent, ressources humaines, recursos humanos]
  at:
    - { industries: [technology, financial-services, professional-services, retail, nonprofits], areas: [people] }
  duty: handle hiring, pay, policies and staff issues
  leads: own people policy and choose HR vendors
  terms: [performance review, employee handbook, staff retention, cipd, shrm, workforce planning, company culture]
  buys: [hr software, employee benefits, payroll software, wellbeing programme, recruitment services, leadership training, engagement survey, background checks]

- id: compensation-benefits
  name: Compensation and benefits manager
  plural: compensation and benefits managers
  is: human-resources
  near: [payroll]
  titles: [compensation and benefits manager, compensation consultant, reward manager, benefits administrator, stock plan administrator]
  areas: [compensation, benefits, compensation and benefits, total rewards, reward, employee benefits, remuneration, executive compensation, employee wellbeing, workplace wellbeing]
  duty: design pay scales and benefit plans
  leads: choose benefit providers and set pay policy
  terms: [salary benchmarking, pay bands, equity compensation, pay equity, job evaluation, bonus plan]
  buys: [employee benefits, health insurance, wellbeing programme, salary data, employee assistance programme, workplace pension]

- id: employee-relations
  name: Employee relations specialist
  plural: employee relations specialists
  is: human-resources
  near: [employment-lawyer]
  titles: [employee relations specialist, workplace investigator]
  areas: [employee relations, labour relations, industrial relations, workplace relations]
  duty: handle grievances, discipline and union talks
  terms: [grievance, disciplinary, workplace investigation, redundancy, works council]

- id: hr-systems
  name: HR systems manager
  plural: HR systems managers
  is: human-resources
  near: [erp-consultant, data-analyst]
  titles: [hr systems manager]
  areas: [hris, hr systems, hr technology, people analytics, people systems, hr analytics, hr operations]
  duty: run the software and data behind HR
  leads: choose and roll out HR software
  terms: [workday, successfactors, headcount reporting, attrition analysis, hris implementation]
  buys: [hr software, people analytics software]

- id: diversity-inclusion
  name: Diversity and inclusion lead
  plural: diversity and inclusion leads
  near: [human-resources]
  titles: [diversity and inclusion lead, dei consultant]
  heads: [chief diversity officer]
  areas: [diversity and inclusion, dei, deib, diversity, diversity equity and inclusion, equality diversity and inclusion, inclusion and belonging, employment equity]
  duty: make hiring and promotion fairer
  terms: [employee resource group, inclusive hiring, pay gap, unconscious bias, neurodiversity]
  buys: [inclusion training, guest speakers]

- id: global-mobility
  name: Global mobility manager
  plural: global mobility managers
  is: human-resources
  near: [immigration-lawyer]
  titles: [global mobility manager, relocation consultant, relocation specialist]
  areas: [global mobility, international mobility, relocation, expatriate services]
  duty: move employees between countries
  terms: [international assignment, work permit, expat package, employer of record, tax equalisation]
  buys: [relocation services, immigration services, serviced apartments]

- id: recruiter
  name: Recruiter
  plural: recruiters
  near: [human-resources]
  titles: [recruiter, talent partner, talent acquisition partner, sourcer, talent sourcer, recruitment consultant, staffing consultant, head of talent, resourcer, recruiting coordinator, employment consultant, placement consultant]
  areas: [recruiting, recruitment, talent acquisition, talent, resourcing, staffing, employer brand, talent sourcing]
  at:
    - industries: [staffing]
      titles: [consultant, partner, managing consultant, principal, associate, director, branch manager, founder]
  duty: find candidates and steer them through hiring
  leads: own hiring plans and choose recruiting tools
  terms: [candidate sourcing, interviewing, job offer, talent pipeline, linkedin recruiter, open roles]
  buys: [applicant tracking system, job advertising, assessment tools, background checks, recruitment services]

- id: technical-recruiter
  name: Technical recruiter
  plural: technical recruiters
  is: recruiter
  titles: [technical recruiter, tech recruiter, it recruiter, engineering recruiter, technical sourcer, it recruitment consultant]
  areas: [technical recruiting, tech recruitment, it recruitment]
  duty: find and hire engineers and other technical staff
  terms: [hiring engineers, coding interview, developer hiring, technical screening, it contractors]

- id: executive-recruiter
  name: Executive recruiter
  plural: executive recruiters
  is: recruiter
  titles: [executive recruiter, headhunter, head hunter, search consultant, executive search consultant, search partner, personalberater]
  areas: [executive search, executive recruiting, leadership hiring, board search]
  at:
    - industries: [executive-search]
      titles: [consultant, partner, managing partner, client partner, principal, associate, director, managing director, researcher, founder]
  duty: find and place senior leaders
  leads: lead searches for executives and board members
  terms: [retained search, c-suite hiring, board appointment, leadership assessment, shortlist]

- id: campus-recruiter
  name: Campus recruiter
  plural: campus recruiters
  is: recruiter
  titles: [campus recruiter, graduate recruiter, university recruiter]
  areas: [campus recruiting, university recruiting, graduate recruitment, early careers, early talent, emerging talent, university relations]
  duty: hire interns and new graduates
  terms: [internship programme, graduate scheme, career fair, assessment centre, apprentice hiring]

- id: learning-development
  name: Learning and development manager
  plural: learning and development managers
  near: [corporate-trainer, human-resources]
  titles: [learning and development manager, training manager, training coordinator, training officer, learning partner, learning consultant]
  heads: [chief learning officer]
  areas: [learning and development, l&d, training and development, talent development, leadership development, people development, training, capability development, corporate learning]
  duty: plan the training that staff receive
  leads: own the training budget and pick its providers
  terms: [training needs analysis, upskilling, management training, competency framework, onboarding programme]
  buys: [corporate training, learning management system, executive coaching, e-learning, leadership training, workshops]

- id: corporate-trainer
  name: Corporate trainer
  plural: corporate trainers
  near: [learning-development, executive-coach]
  titles: [corporate trainer, facilitator, workshop facilitator, sales trainer, leadership trainer, technical trainer, soft skills trainer, training consultant, sales coach]
  areas: [facilitation]
  at:
    - { industries: [coaching-training], titles: [trainer] }
  duty: teach workplace skills and lead workshops
  terms: [workshop design, train the trainer, team offsite, team building, presentation skills]

- id: organisation-development
  name: Organisation development consultant
  plural: organisation development consultants
  near: [human-resources, transformation, executive-coach]
  titles: [organisation development consultant, od consultant, culture consultant, leadership consultant, organisational psychologist, business psychologist]
  areas: [organisation development, organisational development, organisation design, organisational design, organisational effectiveness]
  duty: reshape teams, structures and culture
  terms: [reorganisation, culture change, team effectiveness, psychometrics, succession planning]

- id: executive-coach
  name: Executive coach
  plural: executive coaches
  near: [business-coach, career-coach, adviser]
  titles: [executive coach, leadership coach, ceo coach, founder coach, team coach, management coach, communication coach, public speaking coach]
  areas: [executive coaching, leadership coaching]
  at:
    - { industries: [coaching-training, consulting], titles: [coach], areas: [coaching] }
  duty: help leaders grow through one-to-one coaching
  terms: [icf, 360 feedback, executive presence, leadership skills, first time manager, delegation]

- id: business-coach
  name: Business coach
  plural: business coaches
  is: adviser
  near: [executive-coach, consultant]
  titles: [business coach, business mentor, business adviser, small business adviser, startup coach, eos implementer, vistage chair, business counsellor, pitch coach]
  areas: [business coaching]
  duty: help owners plan and grow their businesses
  terms: [business plan, accountability, peer advisory group, growth plan, mastermind]

- id: career-coach
  name: Career coach
  plural: career coaches
  near: [recruiter, executive-coach]
  titles: [career coach, career counsellor, career adviser, career consultant, resume writer, cv writer, interview coach, outplacement consultant, job coach, employability adviser]
  areas: [career coaching, career services, outplacement, employability]
  duty: help people choose and land their next job
  terms: [career change, resume, cv review, interview preparation, salary negotiation, job search]

- id: life-coach
  name: Life coach
  plural: life coaches
  near: [career-coach]
  titles: [life coach, mindset coach, personal development coach, confidence coach, adhd coach, productivity coach]
  areas: [life coaching]
  duty: help people set personal goals and keep to them
  terms: [goal setting, work life balance, habits, self confidence, personal growth]
