# Charities, aid, membership bodies, unions and religious life.

- id: nonprofit-leader
  name: Nonprofit leader
  plural: nonprofit leaders
  is: chief-executive
  near: [nonprofit-programmes, fundraiser, association-executive]
  titles: [nonprofit leader, non-profit leader, nonprofit executive, nonprofit director, nonprofit executive director, charity ceo, charity chief executive, charity director, charity leader, charity manager, ngo director, ngo leader]
  areas: [nonprofit management]
  at:
    - industries: [charities, aid-agencies, conservation]
      heads: [executive director, ceo, chief executive, chief executive officer, president]
  industries: [nonprofits, charities]
  duty: lead a charity and answer to its board
  leads: set the mission's priorities and its budget
  terms: [nonprofit governance, charity leadership, theory of change, board development, funder relationships, runs a charity, running a nonprofit, nonprofit board, trustee relations, form 990, charity commission, 501c3, third sector, voluntary sector, mission driven organisation, restricted funds, nonprofit strategy, charity governance, starting a nonprofit, reserves policy]
  buys: [donor management software, fundraising consultancy, charity insurance]

- id: fundraiser
  name: Fundraiser
  plural: fundraisers
  near: [grant-writer, nonprofit-leader]
  titles: [fundraiser, development officer, gift officer, major gifts officer, fundraising consultant, advancement officer]
  heads: [chief development officer, chief advancement officer, chief philanthropy officer]
  areas: [fundraising, major gifts, individual giving, annual giving, planned giving, legacy giving, donor relations, philanthropy, advancement, resource mobilisation, corporate fundraising, community fundraising, supporter engagement, income generation, alumni relations, principal gifts, leadership giving, donor engagement, legacies, gift planning, annual fund, supporter care, development and alumni]
  at:
    - industries: [charities, aid-agencies, conservation, religious, think-tanks, education, museums, performing-arts, hospitals]
      titles: [development director, director of development, development manager, head of development]
      areas: [development, corporate partnerships, stewardship]
  duty: win gifts from donors, companies and trusts
  leads: own income targets and the top donor relationships
  terms: [capital campaign, donor cultivation, annual appeal, fundraising gala, cfre, case for support, prospect research, donor stewardship, major donors, raisers edge, blackbaud, bequest, gift aid, regular giving, monthly donors, moves management, donor retention, giving day, peer to peer fundraising, gift solicitation, donor pipeline, raising donations, donor acquisition, charity auction]
  buys: [donor management software, donation platform, fundraising consultancy, direct mail, prospect research tools, auction software]

- id: grant-writer
  name: Grant writer
  plural: grant writers
  is: fundraiser
  near: [bid-manager, research-administrator]
  titles: [grant writer, grant consultant, grants manager, grants coordinator, trusts fundraiser, trust fundraiser, funding consultant]
  areas: [grant writing, grants, trusts and foundations, foundation relations, institutional giving, institutional funding]
  duty: find grants and write the applications
  terms: [grant application, grant proposal, sbir, horizon europe, innovate uk, logic model, funder report, writing grants, funding application, funding bid, federal grants, foundation grants, letter of inquiry, grant reporting, sttr, grant budget, needs statement, grant prospecting, lottery funding, applying for grants, nofo, instrumentl, eic accelerator]
  buys: [grant database]

- id: nonprofit-programmes
  name: Nonprofit programme manager
  plural: nonprofit programme managers
  near: [nonprofit-leader, programme-manager, case-manager]
  titles: [nonprofit programme manager, charity worker, nonprofit program director, charity programme manager]
  heads: [chief program officer]
  at:
    - industries: [charities, aid-agencies, conservation]
      titles: [program manager, program director, program officer, program coordinator, head of programs, director of programs, service manager, director of services]
      areas: [programs]
  industries: [nonprofits]
  duty: run the services a charity delivers
  leads: design programmes and choose delivery partners
  terms: [beneficiaries, programme design, community services, outcome reporting, delivery partners, service users, frontline services, community programme, youth programme, programme participants, grant deliverables, wraparound services, underserved communities, vulnerable families, programme outcomes, direct services, outreach programme, lived experience, funded projects, commissioned services]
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
  industries: [aid-agencies]
  duty: deliver relief and development work in the field
  leads: lead country programmes and pick local partners
  terms: [humanitarian aid, refugee response, cash transfer, logframe, donor compliance, usaid, fcdo, unhcr, displaced people, refugee camp, sphere standards, cluster coordination, emergency relief, food distribution, field mission, fragile states, water and sanitation, gender based violence, humanitarian access, development cooperation, overseas aid]

- id: evaluation
  name: Impact evaluator
  plural: impact evaluators
  near: [nonprofit-programmes, policy-analyst, social-scientist, economist]
  titles: [impact evaluator, program evaluator, evaluation consultant, m&e officer, meal officer, impact manager, impact analyst]
  areas: [monitoring and evaluation, monitoring evaluation and learning, impact measurement, impact evaluation, research and evaluation, m&e, impact and evaluation, impact and learning, evaluation and learning]
  duty: measure whether programmes really work
  terms: [theory of change, baseline survey, outcome indicators, social return on investment, randomised evaluation, m&e framework, logframe, endline, kobo toolbox, results framework, outcome harvesting, mixed methods, programme evaluation, impact report, measuring impact, sroi, surveycto, data quality assessment, outcomes framework, process evaluation]

- id: volunteer-manager
  name: Volunteer manager
  plural: volunteer managers
  near: [community-organiser, nonprofit-programmes]
  titles: [volunteer manager, volunteer coordinator]
  areas: [volunteering, volunteer services, volunteer engagement, volunteer management]
  duty: recruit, train and schedule volunteers
  terms: [volunteer recruitment, volunteer rota, corporate volunteers, volunteer retention, volunteer induction, recruiting volunteers, volunteer training, volunteer scheduling, volunteer hours, volunteer recognition, volunteer programme, volunteer screening, volunteer days, skills based volunteering, volunteer onboarding, managing volunteers, volunteer shifts, americorps, volunteer database, finding volunteers]
  buys: [volunteer management software]

- id: community-organiser
  name: Community organiser
  plural: community organisers
  near: [campaigner, volunteer-manager]
  titles: [community organiser, community leader, outreach coordinator, community liaison, community development worker, community development officer, stakeholder engagement manager]
  areas: [community engagement, community outreach, community organising, community partnerships, civic engagement]
  duty: bring residents together around local needs
  terms: [grassroots, neighbourhood groups, public meeting, mutual aid, door knocking, tenant organising, resident engagement, community meeting, base building, community groups, listening campaign, community consultation, local residents, power mapping, neighbourhood association, community events, community coalition, participatory budgeting, asset based community, outreach events]

- id: campaigner
  name: Campaigner
  plural: campaigners
  near: [public-affairs, community-organiser, policy-analyst]
  titles: [campaigner, activist, human rights defender, climate activist, disability advocate]
  areas: [advocacy, policy and advocacy, policy and campaigns, human rights]
  at:
    - { industries: [charities, aid-agencies, conservation], titles: [campaign manager, organiser], areas: [campaigns] }
  duty: build public pressure for change
  terms: [petition, awareness campaign, movement building, supporter mobilisation, social justice, advocacy campaign, direct action, grassroots campaign, protest, digital organising, policy change, public mobilisation, letter writing campaign, boycott, climate justice, racial justice, activism, open letter, campaigning, disability rights]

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
  terms: [member companies, annual conference, industry standards, chamber of commerce, industry voice, trade association, professional body, member services, non-dues revenue, asae, member advocacy, membership body, industry body, member committees, certification programme, representing members, chapter relations, trade body, professional society, annual convention]
  buys: [association management software, conference venues]

- id: membership
  name: Membership manager
  plural: membership managers
  near: [association-executive, community-manager]
  titles: [membership manager, membership secretary]
  areas: [membership, member engagement, member relations]
  duty: recruit members and keep them renewing
  terms: [membership renewal, member benefits, dues, chapters, member directory, member retention, member recruitment, membership growth, membership tiers, member onboarding, membership drive, lapsed members, imis, membership database, member survey, member value, membership fees, member events, member acquisition, friends scheme]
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
  terms: [collective bargaining, strike ballot, union recognition, grievance, pay claim, collective agreement, picket line, industrial action, bargaining unit, organising drive, union members, workers rights, union election, contract campaign, enterprise bargaining, shop floor reps, labour movement, member representation, unionising, pay negotiations]

- id: clergy
  name: Faith leader
  plural: faith leaders
  near: [chaplain]
  titles: [faith leader, clergy, religious leader, pastor, priest, vicar, reverend, rabbi, imam, curate, deacon, parish priest, youth pastor, church leader, minister of religion, preacher, missionary, monk, nun, pujari, granthi, cantor, pfarrer, archpriest, ministry leader]
  heads: [bishop, archbishop, archdeacon, chief rabbi]
  at:
    - { industries: [religious], titles: [minister, rector, elder, canon, dean, worship leader], areas: [ministry] }
  industries: [religious]
  duty: lead worship and care for a congregation
  leads: oversee congregations and their clergy
  terms: [congregation, sermon, pastoral care, interfaith, parish, preaching, worship service, liturgy, bible study, discipleship, ordained, baptism, church planting, diocese, torah, friday prayers, officiating weddings, youth ministry, theology, faith community, eucharist, seminary]
  buys: [church management software, church insurance, worship technology, online giving]

- id: chaplain
  name: Chaplain
  plural: chaplains
  is: clergy
  titles: [chaplain, hospital chaplain, military chaplain, spiritual director]
  areas: [chaplaincy, spiritual care]
  duty: give spiritual care in hospitals and institutions
  terms: [bereavement support, end of life, pastoral counselling, multi faith, spiritual support, clinical pastoral education, spiritual assessment, last rites, bedside prayer, grief support, spiritual direction, prison ministry, campus ministry, memorial service, spiritual distress, moral injury, pastoral visits, hospice ministry, prayer room, pastoral support]
