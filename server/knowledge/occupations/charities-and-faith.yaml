# Charities, aid, membership bodies, unions and religious life.

- id: nonprofit-leader
  name: Nonprofit leader
  plural: nonprofit leaders
  is: chief-executive
  near: [nonprofit-programmes]
  titles: [nonprofit leader, non-profit leader, nonprofit executive, nonprofit director, nonprofit executive director, charity ceo, charity chief executive, charity director, charity leader, charity manager, ngo director, ngo leader]
  areas: [nonprofit management]
  at:
    - industries: [charities, aid-agencies, conservation]
      heads: [executive director, ceo, chief executive, chief executive officer, president]
  industries: [nonprofits]
  duty: lead a charity and answer to its board
  leads: set the mission's priorities and its budget
  terms: [nonprofit governance, charity leadership, theory of change, board development, funder relationships]

- id: fundraiser
  name: Fundraiser
  plural: fundraisers
  near: [grant-writer]
  titles: [fundraiser, development officer, gift officer, major gifts officer, fundraising consultant, advancement officer]
  heads: [chief development officer, chief advancement officer, chief philanthropy officer]
  areas: [fundraising, major gifts, individual giving, annual giving, planned giving, legacy giving, donor relations, philanthropy, advancement, resource mobilisation, corporate fundraising, community fundraising, supporter engagement, income generation, alumni relations]
  at:
    - industries: [charities, aid-agencies, conservation, religious, think-tanks, education, museums, performing-arts, hospitals]
      titles: [development director, director of development, development manager, head of development]
      areas: [development, corporate partnerships, stewardship]
  duty: win gifts from donors, companies and trusts
  leads: own income targets and the top donor relationships
  terms: [capital campaign, donor cultivation, annual appeal, fundraising gala, cfre, case for support, prospect research]
  buys: [donor management software, donation platform, fundraising consultancy, direct mail]

- id: grant-writer
  name: Grant writer
  plural: grant writers
  is: fundraiser
  near: [bid-manager]
  titles: [grant writer, grant consultant, grants manager, grants coordinator, trusts fundraiser, trust fundraiser, funding consultant]
  areas: [grant writing, grants, trusts and foundations, foundation relations, institutional giving, institutional funding]
  duty: find grants and write the applications
  terms: [grant application, grant proposal, sbir, horizon europe, innovate uk, logic model, funder report]
  buys: [grant database]

- id: nonprofit-programmes
  name: Nonprofit programme manager
  plural: nonprofit programme managers
  near: [nonprofit-leader, programme-manager]
  titles: [nonprofit programme manager, charity worker, nonprofit program director, charity programme manager]
  heads: [chief program officer]
  at:
    - industries: [charities, aid-agencies, conservation]
      titles: [program manager, program director, program officer, program coordinator, head of programs, director of programs, service manager, director of services]
      areas: [programs]
  industries: [nonprofits]
  duty: run the services a charity delivers
  leads: design programmes and choose delivery partners
  terms: [beneficiaries, programme design, community services, outcome reporting, delivery partners]
  buys: [case management software]

- id: aid-worker
  name: Aid worker
  plural: aid workers
  near: [nonprofit-programmes, evaluation]
  titles: [aid worker, humanitarian, humanitarian worker, relief worker, international development consultant, chief of party, development practitioner, peace corps volunteer]
  areas: [international development, humanitarian affairs, humanitarian response, disaster relief, livelihoods, food security, peacebuilding]
  at:
    - industries: [aid-agencies, international-bodies]
      titles: [country director, country representative, head of mission, field coordinator, field officer, protection officer, resident representative, technical adviser]
  duty: deliver relief and development work in the field
  leads: lead country programmes and pick local partners
  terms: [humanitarian aid, refugee response, cash transfer, logframe, donor compliance]

- id: evaluation
  name: Impact evaluator
  plural: impact evaluators
  near: [nonprofit-programmes, policy-analyst]
  titles: [impact evaluator, program evaluator, evaluation consultant, m&e officer, meal officer, impact manager, impact analyst]
  areas: [monitoring and evaluation, monitoring evaluation and learning, impact measurement, impact evaluation, research and evaluation]
  duty: measure whether programmes really work
  terms: [theory of change, baseline survey, outcome indicators, social return on investment, randomised evaluation]

- id: volunteer-manager
  name: Volunteer manager
  plural: volunteer managers
  near: [community-organiser]
  titles: [volunteer manager, volunteer coordinator]
  areas: [volunteering, volunteer services, volunteer engagement, volunteer management]
  duty: recruit, train and schedule volunteers
  terms: [volunteer recruitment, volunteer rota, corporate volunteers, volunteer retention, volunteer induction]
  buys: [volunteer management software]

- id: community-organiser
  name: Community organiser
  plural: community organisers
  near: [campaigner, volunteer-manager]
  titles: [community organiser, community leader, outreach coordinator, community liaison, community development worker, community development officer]
  areas: [community engagement, community outreach, community organising, community partnerships, civic engagement]
  duty: bring residents together around local needs
  terms: [grassroots, neighbourhood groups, public meeting, mutual aid, door knocking]

- id: campaigner
  name: Campaigner
  plural: campaigners
  near: [public-affairs, community-organiser]
  titles: [campaigner, activist, human rights defender, climate activist, disability advocate]
  areas: [advocacy, policy and advocacy, policy and campaigns, human rights]
  at:
    - { industries: [charities, aid-agencies, conservation], titles: [campaign manager, organiser], areas: [campaigns] }
  duty: build public pressure for change
  terms: [petition, awareness campaign, movement building, supporter mobilisation, social justice]

- id: association-executive
  name: Association executive
  plural: association executives
  near: [membership, public-affairs]
  titles: [association executive, association manager, association director, chamber president, chamber executive, trade body leader]
  areas: [association management]
  at:
    - industries: [associations]
      titles: [chapter president]
      heads: [executive director, ceo, chief executive, chief executive officer, president, secretary general, director general]
  industries: [associations]
  duty: speak for an industry and convene its members
  leads: set the agenda for a whole membership
  terms: [member companies, annual conference, industry standards, chamber of commerce, industry voice]
  buys: [association management software, conference venues]

- id: membership
  name: Membership manager
  plural: membership managers
  near: [association-executive, community-manager]
  titles: [membership manager, membership secretary]
  areas: [membership, member engagement, member relations]
  duty: recruit members and keep them renewing
  terms: [membership renewal, member benefits, dues, chapters, member directory]
  buys: [membership software]

- id: union-official
  name: Union official
  plural: union officials
  near: [employee-relations, campaigner]
  titles: [union official, union representative, union organiser, union leader, shop steward, trade unionist, labour organiser, works council member]
  at:
    - industries: [unions]
      titles: [organiser, business agent, business manager, regional secretary, branch secretary, representative, industrial officer, regional officer]
      heads: [general secretary, president]
  industries: [unions]
  duty: bargain for workers and back them in disputes
  leads: lead negotiations for a whole workforce
  terms: [collective bargaining, strike ballot, union recognition, grievance, pay claim]

- id: clergy
  name: Faith leader
  plural: faith leaders
  near: [chaplain]
  titles: [faith leader, clergy, religious leader, pastor, priest, vicar, reverend, rabbi, imam, curate, deacon, parish priest, youth pastor, church leader, minister of religion, preacher, missionary, monk, nun, pujari, granthi, cantor]
  heads: [bishop, archbishop, archdeacon, chief rabbi]
  at:
    - { industries: [religious], titles: [minister, rector, elder, canon, dean, worship leader], areas: [ministry] }
  industries: [religious]
  duty: lead worship and care for a congregation
  leads: oversee congregations and their clergy
  terms: [congregation, sermon, pastoral care, interfaith, parish]
  buys: [church management software]

- id: chaplain
  name: Chaplain
  plural: chaplains
  is: clergy
  titles: [chaplain, hospital chaplain, military chaplain, spiritual director]
  areas: [chaplaincy, spiritual care]
  duty: give spiritual care in hospitals and institutions
  terms: [bereavement support, end of life, pastoral counselling, multi faith, spiritual support]
