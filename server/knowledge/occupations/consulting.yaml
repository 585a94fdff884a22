# Consultants, advisers, speakers and people starting out.

- id: consultant
  name: Consultant
  plural: consultants
  near: [adviser]
  titles: [consultant, business consultant, independent consultant, consulting partner, managing consultant, unternehmensberater, consultor]
  areas: [consulting, consultancy, advisory services]
  at:
    - industries: [consulting]
      titles: [partner, managing partner, associate partner, principal, director, managing director, manager, associate, analyst, vice president, founder, practice lead]
      areas: [advisory]
    - { industries: [accounting-firms], areas: [advisory] }
  duty: diagnose clients' problems and recommend fixes
  leads: win client work and lead consulting teams
  terms: [client engagement, problem solving, recommendations, stakeholder interviews, consulting practice]

- id: management-consultant
  name: Management consultant
  plural: management consultants
  is: consultant
  near: [strategy]
  titles: [management consultant, strategy consultant, engagement manager, case team leader]
  areas: [management consulting, strategy consulting]
  at:
    - { industries: [consulting], titles: [business analyst, project leader], areas: [strategy] }
  duty: advise executives on strategy and performance
  leads: lead advisory work for boards and executives
  terms: [case interview, commercial due diligence, market entry, cost transformation, operating model]

- id: adviser
  name: Adviser
  plural: advisers
  near: [consultant, board-member, executive-coach]
  titles: [adviser, mentor, startup adviser, startup mentor, strategic adviser, board adviser, advisory board, advisory board member, executive in residence, expert in residence]
  duty: share experience and open doors for others
  terms: [mentoring, sounding board, advisory shares, introductions, strategic advice]

- id: interim-manager
  name: Interim manager
  plural: interim managers
  near: [consultant, operations]
  titles: [interim manager, interim executive, fractional executive, interim director]
  areas: [interim management]
  duty: step in to lead for a fixed period
  terms: [interim assignment, leadership gap, day rate, stabilising a business, fractional leadership]

- id: industry-analyst
  name: Industry analyst
  plural: industry analysts
  near: [market-researcher, equity-analyst, trade-journalist]
  titles: [industry analyst, technology analyst, market analyst]
  at:
    - { industries: [market-research], titles: [analyst, research analyst, research vice president] }
  duty: track a market and rate its vendors
  terms: [analyst briefing, vendor landscape, market forecast, market share, magic quadrant]

- id: economist
  name: Economist
  plural: economists
  near: [policy-analyst, researcher]
  titles: [economist, economic consultant, economic adviser, economic analyst, macroeconomist, econometrician]
  heads: [chief economist]
  areas: [economic research, economic analysis, economics]
  duty: analyse markets, prices and the effects of policy
  terms: [econometrics, economic impact, cost benefit analysis, inflation, economic forecast]

- id: speaker
  name: Speaker
  plural: speakers
  near: [author, corporate-trainer]
  titles: [speaker, keynote speaker, public speaker, motivational speaker, conference speaker, tedx speaker, guest speaker, panellist, panelist, emcee, master of ceremonies]
  duty: give talks at conferences and company events
  terms: [keynote, public speaking, panel discussion, speaker bureau, fireside chat]

- id: student
  name: Student
  plural: students
  titles: [student, intern, undergraduate, undergrad, graduate student, mba candidate, mba student, masters student, recent graduate, graduate trainee, management trainee, working student, summer analyst, summer associate, law student, werkstudent, stagiaire, praktikant, fresher]
  duty: study and build their first work experience
  terms: [internship, coursework, student society, campus life, dissertation]
