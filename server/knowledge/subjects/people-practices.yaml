# Methods of hiring, paying and running teams.
- name: pay and grading
  terms: [total rewards, salary bands, pay equity, job architecture, compensation benchmarking, pay transparency, executive compensation, radford, job evaluation, gender pay gap, incentive design, job leveling]
- name: workplace inclusion
  terms: [dei, deib, diversity and inclusion, employee resource group, inclusive hiring, unconscious bias, inclusive leadership, allyship, anti-racism training, equality and diversity, diversity recruiting, equity and inclusion]
- name: technical hiring
  terms: [technical recruiting, tech recruiting, hiring engineers, engineering hiring, technical sourcing, tech talent, technical interview, hackerrank, developer hiring, it recruitment, technical recruiter, hire developers]
- name: volume hiring
  terms: [high-volume hiring, volume recruitment, hourly hiring, frontline hiring, seasonal hiring, rpo, temp staffing, contingent workforce, shift workers, mass hiring, high-volume recruiting, seasonal staff]
- name: apprenticeships
  terms: [apprenticeship, graduate scheme, campus recruiting, early careers, internship program, apprenticeship levy, university recruiting, work-based learning, traineeship, graduate recruitment, pre-apprenticeship, t level]
- name: executive coaching
  terms: [executive coaching, leadership coaching, icf, 360 feedback, hogan assessment, leadership development, co-active, emcc, ceo coach, cliftonstrengths, vistage, team coaching]
- name: workplace wellbeing
  terms: [employee wellbeing, workplace wellness, burnout, employee assistance program, corporate wellness, workplace mental health, stress management, psychological safety, resilience training, occupational health, wellness program, staff wellbeing]
- name: staff retention
  terms: [employee engagement, staff retention, employee retention, staff turnover, employee turnover, culture amp, engagement survey, enps, stay interview, employee experience, attrition, employer branding]
- name: agile delivery
  terms: [scrum, kanban, scaled agile, agile coach, sprint planning, agile transformation, release train, jira, extreme programming, pi planning, backlog refinement, agile delivery]
- name: lean improvement
  terms: [lean manufacturing, six sigma, kaizen, value stream mapping, toyota production system, dmaic, gemba, smed, oee, continuous improvement, operational excellence, hoshin kanri]
