# Kinds of building, infrastructure, property deal and site work.
- name: apartments
  terms: [multifamily, multi-family, apartment building, build-to-rent, lease-up, apartment complex, condominium, garden-style, apartment community, purpose-built rental, co-living, student housing, pbsa]
- name: affordable housing
  terms: [affordable housing, lihtc, social housing, section 8, housing association, workforce housing, community land trust, public housing, shared ownership, housing tax credit, low-income housing, inclusionary zoning]
- name: rental portfolios
  terms: [buy-to-let, rental property, single-family rental, house flipping, fix and flip, brrrr, private landlord, lettings, eviction, tenant screening, appfolio, rental portfolio]
- name: holiday lets
  terms: [short-term rental, vacation rental, holiday let, airbnb host, vrbo, superhost, serviced apartment, glamping, campground, rv park, holiday park, guesty]
- name: shared-building management
  terms: [homeowners association, hoa, strata management, block management, leasehold, condo board, body corporate, community association, reserve study, service charge, owners corporation, right to manage]
- name: industrial property
  terms: [industrial real estate, logistics property, self-storage, industrial park, last-mile facility, tilt-up, outdoor storage, flex industrial, big box warehouse, build-to-suit, industrial leasing, industrial estate]
- name: retail property
  terms: [shopping center, shopping mall, retail leasing, retail park, strip mall, anchor tenant, icsc, grocery-anchored, net lease, outlet center, tenant mix, retail real estate]
- name: office fit-outs
  terms: [fit-out, office relocation, office move, workplace strategy, office design, space planning, ff&e, corporate real estate, commercial interiors, office refurbishment, workplace design, shopfitting]
- name: data centres
  terms: [data center, colocation, hyperscale, liquid cooling, uptime institute, critical facilities, dcim, data hall, datacenter, immersion cooling, uninterruptible power, critical power]
- name: clinical and lab buildings
  terms: [healthcare construction, hospital construction, healthcare architecture, medical office building, lab fit-out, cleanroom, wet lab space, laboratory design, oshpd, healthcare design, medical planning, hospital design]
- name: senior housing
  terms: [assisted living, senior living, skilled nursing, nursing home, care home, retirement village, ccrc, senior housing, retirement community, long-term care, extra care housing, residential care]
- name: historic buildings
  terms: [historic preservation, listed building, adaptive reuse, heritage building, building conservation, historic tax credit, conservation architect, lime mortar, stonemasonry, conservation area, historic restoration, period property]
- name: home renovation
  terms: [home renovation, kitchen remodel, bathroom remodel, loft conversion, house extension, home addition, custom home, accessory dwelling, remodeling, self-build, home improvement, barn conversion]
- name: offsite and timber construction
  terms: [modular construction, prefab, offsite construction, mass timber, cross-laminated timber, glulam, timber frame, dfma, manufactured housing, panelized, modular home, prefabrication]
- name: concrete work
  terms: [ready-mix, precast, formwork, rebar, post-tensioning, reinforced concrete, shotcrete, cement, admixture, low-carbon concrete, concrete pumping, concrete repair]
- name: ground engineering
  terms: [geotechnical, piling, tunneling, tunnel boring, earthworks, retaining wall, underpinning, slope stability, ground investigation, excavation, trenchless, subsidence]
- name: bridges and roads
  terms: [bridge design, bridge inspection, highway, asphalt, pavement, road construction, aashto, toll road, viaduct, paving, motorway, roadway]
- name: earthquake and structural design
  terms: [seismic retrofit, seismic design, earthquake engineering, structural steel, structural analysis, eurocode, etabs, base isolation, steel erection, high-rise, tall building, load-bearing]
- name: building envelopes
  terms: [curtain wall, facade, cladding, glazing, waterproofing, building envelope, flat roof, rainscreen, metal roofing, roof replacement, fenestration, green roof]
- name: heating and cooling
  terms: [hvac, chiller, air conditioning, refrigeration, ductwork, boiler, ashrae, building automation, bacnet, air handling, indoor air quality, vrf]
- name: fire protection
  terms: [fire protection, fire sprinkler, fire alarm, nfpa, fire risk assessment, fire engineering, fire door, firestopping, fire suppression, building safety act, smoke control, fire code]
- name: physical security
  terms: [access control, cctv, video surveillance, intruder alarm, manned guarding, executive protection, close protection, loss prevention, perimeter security, alarm monitoring, retail crime, shoplifting]
- name: damage restoration
  terms: [water damage, mold remediation, fire damage, iicrc, xactimate, storm damage, public adjuster, loss adjusting, disaster restoration, hail damage, property claims, smoke damage]
- name: urban regeneration
  terms: [placemaking, urban regeneration, masterplan, mixed-use, transit-oriented development, public realm, downtown revitalization, business improvement district, urban design, town center, urban renewal, smart city]
- name: gardens and turf
  terms: [garden design, landscape design, hardscape, turfgrass, lawn care, greenkeeping, planting design, grounds maintenance, xeriscape, artificial turf, tree surgery, native planting]
- name: property investment vehicles
  terms: [reit, real estate syndication, cap rate, argus enterprise, core-plus, real estate fund, property fund, real estate acquisitions, ground lease, ccim, sale-leaseback, property syndicate]
