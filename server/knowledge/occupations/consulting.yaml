# Consultants, advisers, speakers and people starting out.

- id: consultant
  name: Consultant
  plural: consultants
  near: [adviser]
  titles: [consultant, business consultant, independent consultant, consulting partner, managing consultant, unternehmensberater, consultor, consultora, berater, consulente, consultante]
  areas: [consulting, consultancy, advisory services]
  at:
    - industries: [consulting]
      titles: [partner, managing partner, associate partner, principal, director, managing director, manager, associate, analyst, vice president, founder, practice lead]
      areas: [advisory]
    - { industries: [accounting-firms], areas: [advisory] }
  industries: [consulting]
  duty: diagnose clients' problems and recommend fixes
  leads: win client work and lead consulting teams
  terms: [client engagement, stakeholder interviews, consulting practice, advising clients, consulting engagement, client deliverables, advisory work, independent consulting, diagnostic review, feasibility study, client workshops, consulting projects, outside expert, boutique consultancy, scoping engagements, consulting retainer, business advice, expert advice, advises companies, client advisory]

- id: management-consultant
  name: Management consultant
  plural: management consultants
  is: consultant
  near: [strategy, transformation, process-improvement]
  titles: [management consultant, strategy consultant, engagement manager, case team leader]
  areas: [management consulting, strategy consulting]
  at:
    - { industries: [consulting], titles: [business analyst, project leader], areas: [strategy] }
  industries: [consulting]
  duty: advise executives on strategy and performance
  leads: lead advisory work for boards and executives
  terms: [case interview, commercial due diligence, market entry, cost transformation, operating model, mbb, mece, issue tree, hypothesis driven, growth strategy, profitability improvement, performance improvement, org redesign, steerco, case team, zero based budgeting, benchmarking study, strategy projects, value creation plan, post merger integration]

- id: adviser
  name: Adviser
  plural: advisers
  near: [consultant, board-member, executive-coach]
  titles: [adviser, mentor, startup adviser, startup mentor, strategic adviser, board adviser, advisory board, advisory board member, executive in residence, expert in residence, beirat]
  duty: share experience and open doors for others
  terms: [mentoring, sounding board, advisory shares, strategic advice, advising startups, advising founders, mentorship, mentors founders, advisory role, office hours, trusted adviser, advisory capacity, board advisory, portfolio career, startup mentoring, founder mentoring, independent advice, advises ceos, mentee, advisory work]

- id: interim-manager
  name: Interim manager
  plural: interim managers
  near: [consultant, operations, fractional-cfo]
  titles: [interim manager, interim executive, fractional executive, interim director, manager de transition]
  areas: [interim management]
  duty: step in to lead for a fixed period
  terms: [interim assignment, leadership gap, day rate, stabilising a business, fractional leadership, interim role, interim cover, maternity cover, gap management, transition management, interim mandate, temporary leadership, outside ir35, part time executive, fractional role, caretaker role, interim leadership, turnaround assignment, interim placement, stepping in]

- id: industry-analyst
  name: Industry analyst
  plural: industry analysts
  near: [market-researcher, equity-analyst, trade-journalist]
  titles: [industry analyst, technology analyst, market analyst]
  at:
    - { industries: [market-research], titles: [analyst, research analyst, research vice president] }
  duty: track a market and rate its vendors
  terms: [analyst briefing, vendor landscape, market forecast, market share, magic quadrant, forrester wave, marketscape, hype cycle, vendor evaluation, analyst report, market landscape, client inquiries, syndicated research, market guide, vendor briefing, industry outlook, technology trends, market tracker, competitive landscape, research agenda]

- id: economist
  name: Economist
  plural: economists
  near: [policy-analyst, researcher]
  titles: [economist, economic consultant, economic adviser, economic analyst, macroeconomist, econometrician]
  heads: [chief economist]
  areas: [economic research, economic analysis, economics]
  duty: analyse markets, prices and the effects of policy
  terms: [econometrics, economic impact, cost benefit analysis, inflation, economic forecast, macroeconomics, microeconomics, monetary policy, fiscal policy, gdp, labour market, economic modelling, stata, economic outlook, behavioural economics, competition economics, input output model, economic appraisal, interest rate outlook, development economics]
  buys: [economic data]

- id: speaker
  name: Speaker
  plural: speakers
  near: [author, corporate-trainer]
  titles: [speaker, keynote speaker, public speaker, motivational speaker, conference speaker, tedx speaker, guest speaker, panellist, panelist, emcee, master of ceremonies, event moderator, redner, conférencier]
  duty: give talks at conferences and company events
  terms: [keynote, public speaking, panel discussion, speaker bureau, fireside chat, keynote talk, speaking engagement, ted talk, tedx, speaking fee, speaker reel, after dinner speaking, conference keynote, moderating panels, event hosting, motivational talk, main stage, speaking circuit, toastmasters, inspirational talk]

- id: student
  name: Student
  plural: students
  titles: [student, intern, undergraduate, undergrad, graduate student, mba candidate, mba student, masters student, recent graduate, graduate trainee, management trainee, working student, summer analyst, summer associate, law student, werkstudent, stagiaire, praktikant, fresher, estudiante, étudiant, étudiante, studentin, becario, estagiário, alternant, jd candidate, msc candidate, new grad]
  duty: study and build their first work experience
  terms: [internship, coursework, student society, campus life, dissertation, majoring in, final year, gpa, capstone project, placement year, co-op term, bachelors degree, freshman, sophomore, graduating, exchange semester, work experience placement, entry level, university studies, summer internship]
