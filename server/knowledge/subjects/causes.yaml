# Social causes, communities and the ways they are funded.
- name: homelessness
  terms: [homelessness, homeless, rough sleeping, housing first, supportive housing, unhoused, rapid rehousing, street outreach, emergency shelter, transitional housing, housing insecurity, night shelter]
- name: hunger
  terms: [food bank, food insecurity, food pantry, hunger relief, food poverty, snap benefits, soup kitchen, meals on wheels, food desert, foodbank, malnutrition, food security]
- name: refugees
  terms: [refugee, asylum, resettlement, displaced people, unhcr, migrant rights, immigrant rights, daca, forced migration, undocumented, deportation defense, unaccompanied minors]
- name: domestic abuse
  terms: [domestic violence, domestic abuse, gender-based violence, sexual assault, intimate partner violence, women's refuge, idva, coercive control, rape crisis, vawg, sexual violence, women's shelter]
- name: trafficking
  terms: [human trafficking, anti-trafficking, modern slavery, forced labor, child labor, sexual exploitation, labor exploitation, anti-slavery, bonded labor, trafficking survivors, child marriage, child exploitation]
- name: children in care
  terms: [foster care, child welfare, child protection, care leavers, looked after children, kinship care, foster youth, foster parent, adoption agency, child safeguarding, family reunification, child abuse]
- name: youth work
  terms: [youth work, youth development, after-school, at-risk youth, youth mentoring, neet, opportunity youth, summer camp, youth club, disadvantaged young people, big brothers, youth empowerment]
- name: justice reform
  terms: [criminal justice reform, prison reform, recidivism, formerly incarcerated, ex-offender, restorative justice, bail reform, wrongful conviction, second chance hiring, prisoner reentry, juvenile justice, mass incarceration]
- name: violence prevention
  terms: [gun violence, knife crime, violence prevention, violence interruption, gang intervention, community policing, police reform, community safety, violence reduction, gun control, police accountability, crime prevention]
- name: disability
  terms: [disability rights, disability inclusion, disabled people, people with disabilities, developmental disabilities, intellectual disability, ndis, supported employment, down syndrome, cerebral palsy, supported living, visually impaired]
- name: LGBTQ communities
  terms: [lgbtq, lgbt, lgbtqia, queer, transgender, gender-affirming, pride parade, nonbinary, marriage equality, trans rights, lesbian, glaad]
- name: gender equality
  terms: [gender equality, women's empowerment, women in tech, women in leadership, women in stem, girls education, women's rights, gender equity, feminist, women in business, un women, gender parity]
- name: overlooked founders
  terms: [female founders, women founders, underrepresented founders, black founders, diverse founders, women-led, women entrepreneurs, latino founders, immigrant founders, minority entrepreneurs, overlooked founders, underestimated founders]
- name: racial justice
  terms: [racial justice, racial equity, civil rights, anti-racism, naacp, bipoc, black community, hbcu, communities of color, race equality, urban league, systemic racism]
- name: Indigenous communities
  terms: [indigenous, first nations, native american, aboriginal, tribal government, tribal nation, maori, torres strait, inuit, iwi, native title, tribal sovereignty]
- name: veterans' support
  terms: [veterans services, military families, military spouse, gi bill, wounded warrior, armed forces covenant, veterans affairs, american legion, royal british legion, veteran support, vfw, veterans charity]
- name: unpaid carers
  terms: [family caregiver, unpaid carer, caregiver support, respite care, young carers, caregiving, befriending, loneliness, social isolation, sandwich generation, social prescribing, adult day care]
- name: poverty and money advice
  terms: [poverty alleviation, anti-poverty, economic mobility, cash transfer, basic income, financial literacy, debt advice, welfare rights, social mobility, living wage, child poverty, social protection]
- name: digital inclusion
  terms: [digital divide, digital inclusion, digital literacy, digital equity, digital exclusion, internet access, community broadband, digital navigator, ict4d, device donation, digital poverty, affordable connectivity]
- name: animal welfare
  terms: [animal welfare, animal rescue, animal shelter, humane society, spay and neuter, rspca, aspca, animal rights, dog rescue, pet adoption, animal sanctuary, wildlife rehabilitation]
- name: disaster relief
  terms: [disaster relief, humanitarian response, emergency management, fema, disaster response, humanitarian aid, disaster risk reduction, incident command, sphere standards, hazard mitigation, search and rescue, emergency preparedness]
- name: clean water and sanitation
  terms: [water and sanitation, wash program, clean water access, safe water, latrine, handpump, menstrual hygiene, open defecation, fecal sludge, rural water, sdg 6, water kiosk]
- name: human rights and peace
  terms: [human rights, peacebuilding, transitional justice, peacekeeping, conflict prevention, war crimes, international humanitarian law, genocide, rule of law, countering violent extremism, demining, civil liberties]
- name: democracy
  terms: [voting rights, voter registration, civic engagement, election administration, redistricting, citizens assembly, participatory budgeting, election observation, open government, civic tech, campaign finance, electoral reform]
- name: campaigning
  terms: [community organizing, coalition building, movement building, activism, advocacy campaign, mutual aid, digital organizing, climate justice, environmental justice, nationbuilder, direct action, grassroots organizing]
- name: access to justice
  terms: [legal aid, pro bono, access to justice, law center, legal clinic, public interest law, tenant rights, self-represented litigants, eviction defense, impact litigation, poverty law, right to counsel]
- name: churches
  terms: [church planting, congregation, diocese, youth ministry, worship leader, evangelical, seminary, discipleship, missionary, chaplaincy, christian ministry, parish church]
- name: faith communities
  terms: [interfaith, faith-based, mosque, synagogue, gurdwara, hindu temple, jewish community, muslim community, buddhist, faith leaders, multifaith, faith communities]
- name: major gifts
  terms: [major gifts, major donor, principal gifts, moves management, donor cultivation, prospect research, donor stewardship, cfre, wealth screening, seven-figure gifts, high-value fundraising, transformational gifts]
- name: capital campaigns
  terms: [capital campaign, capital appeal, comprehensive campaign, case for support, quiet phase, campaign feasibility study, endowment campaign, building campaign, campaign counsel, campaign cabinet, lead gift, naming gift]
- name: planned giving
  terms: [planned giving, legacy giving, bequest, gifts in wills, donor-advised fund, charitable remainder trust, gift annuity, legacy fundraising, gift planning, philanthropic advising, legacy society, charitable giving]
- name: individual giving
  terms: [annual fund, individual giving, monthly giving, regular giving, donor acquisition, giving tuesday, peer-to-peer fundraising, raiser's edge, fundraising gala, charity auction, donor retention, alumni giving]
- name: grant seeking
  terms: [grant writing, grant writer, grant application, trusts and foundations, grant proposal, foundation relations, national lottery funding, grants.gov, funding bid, trust fundraising, federal grants, foundation grants]
- name: grant making
  terms: [grantmaking, grant-making, trust-based philanthropy, family foundation, community foundation, grantee, giving circle, venture philanthropy, funder collaborative, unrestricted funding, effective altruism, strategic philanthropy]
- name: impact evaluation
  terms: [monitoring and evaluation, impact evaluation, theory of change, logframe, impact measurement, sroi, program evaluation, logic model, outcome harvesting, j-pal, outcomes measurement, social value]
- name: volunteering
  terms: [volunteer management, volunteer recruitment, employee volunteering, skills-based volunteering, americorps, peace corps, volunteer program, workplace giving, benevity, matching gifts, volunteer coordinator, service learning]
- name: local economies
  terms: [business attraction, inward investment, site selectors, foreign direct investment, enterprise zone, economic incentives, small business development, sbdc, chamber of commerce, trade mission, cdbg, export promotion]
- name: membership bodies
  terms: [membership growth, member engagement, association management, member retention, asae, membership organization, chapter relations, member benefits, professional body, non-dues revenue, trade body, learned society]
- name: foreign affairs
  terms: [foreign policy, geopolitics, diplomacy, national security, political risk, foreign service, international relations, arms control, counterterrorism, nonproliferation, geopolitical risk, diplomat]
- name: emergency services
  terms: [911 dispatch, computer-aided dispatch, psap, first responder, paramedic, firefighter, ambulance service, ng911, public safety, body-worn camera, fire department, emergency dispatch]
- name: parks
  terms: [parks and recreation, national park, park ranger, public lands, trail building, green space, state park, park conservancy, urban parks, nature reserve, open space preservation, greenway trail]
- name: parenting
  terms: [parenting, parent coaching, home visiting, family support, new parents, fatherhood, single parents, family hub, positive parenting, triple p, health visiting, parent education]
- name: housing policy
  terms: [housing policy, yimby, rent control, zoning reform, housing affordability, housing crisis, missing middle, renters rights, gentrification, housing supply, fair housing, tenant organizing]
- name: diaspora communities
  terms: [diaspora, immigrant communities, latino community, hispanic community, aapi, asian american, latinx, south asian community, newcomer services, immigrant integration, migrant communities, multicultural communities]
- name: rural communities
  terms: [rural development, rural communities, appalachia, rural economy, small town revitalization, village hall, rural broadband, rural policy, usda rural, remote communities, rural affairs, rural poverty]
- name: cooperatives
  terms: [cooperative development, food co-op, housing cooperative, community shares, community ownership, community wealth building, platform cooperative, solidarity economy, community energy, mutual society, member-owned, community-owned]
- name: arts funding
  terms: [arts council, arts funding, cultural policy, creative industries, creative economy, arts patron, arts philanthropy, arts administration, national portfolio organization, cultural strategy, creative placemaking, arts grants]
