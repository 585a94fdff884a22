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
  terms: [homeowners association, strata management, block management, leasehold, condo board, body corporate, community association, reserve study, service charge, owners corporation, right to manage, hoa management, hoa board]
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
- name: school and civic buildings
  terms: [school construction, k-12 construction, school design, campus planning, education architecture, civic buildings, library design, school facilities, higher education construction, courthouse design, campus architecture, school bond]
- name: stadiums and leisure buildings
  terms: [stadium, sports arena, sports facility, leisure center, recreation center, aquatic center, sports architecture, playground, skate park, sports complex, athletic fields, ymca facilities]
- name: hotel and restaurant interiors
  terms: [hospitality design, restaurant design, hotel design, hotel renovation, commercial kitchen design, restaurant build-out, property improvement plan, os&e, bar design, hotel development, restaurant fit-out, hotel refurbishment]
- name: land development
  terms: [land development, land acquisition, subdivision, master-planned community, strategic land, land assembly, lot development, land promotion, infill development, site acquisition, land banking, raw land]
- name: luxury homes
  terms: [luxury real estate, luxury homes, prime residential, super-prime, waterfront property, luxury listings, country house, high-end residential, penthouse, home staging, second homes, luxury property]
- name: property surveys and valuation
  terms: [property valuation, real estate appraisal, home inspection, building survey, red book valuation, uspap, mai appraiser, party wall, property condition assessment, snagging, homebuyer report, commercial appraisal]
- name: land surveying
  terms: [land surveying, topographic survey, boundary survey, alta survey, total station, cadastral, geomatics, hydrographic survey, utility locating, ground penetrating radar, setting out, laser scanning]
- name: building permits
  terms: [building permit, building code, building control, plan review, permit expediting, building regulations, certificate of occupancy, code enforcement, plan check, building inspector, code consulting, approved inspector]
- name: demolition and access
  terms: [demolition, scaffolding, rope access, temporary works, tower crane, shoring, soft strip, site clearance, falsework, concrete cutting, architectural salvage, mast climber]
- name: electrical installation
  terms: [rewiring, electrical installation, master electrician, niceic, 18th edition, eicr, arc flash, panel upgrade, national electrical code, journeyman electrician, switchboard, ibew]
- name: plumbing
  terms: [plumbing, plumber, pipefitting, water heater, backflow, drain cleaning, gas safe, legionella, medical gas, repiping, hydronic, underfloor heating]
- name: floors and finishes
  terms: [flooring, terrazzo, tiling, drywall, plastering, countertop, painting and decorating, carpet, drylining, worktop, screed, house painting]
- name: lifts
  terms: [elevator maintenance, escalator, vertical transportation, lift maintenance, elevator modernization, lift engineer, elevator mechanic, passenger lift, loler, lift installation, elevator installation, platform lift]
- name: swimming pools
  terms: [pool construction, pool maintenance, hot tub, pool service, pool builder, sauna, pool chemicals, gunite, swimming pool, cold plunge, natural pool, pool design]
- name: parking
  terms: [parking garage, car park, parking management, parking enforcement, anpr, valet parking, curb management, parking lot, license plate recognition, parking operator, parking meter, parking structure]
- name: commercial cleaning
  terms: [janitorial, commercial cleaning, contract cleaning, office cleaning, window cleaning, deep cleaning, pressure washing, custodial services, bicsc, carpet cleaning, soft fm, day porter]
- name: flexible offices
  terms: [coworking, co-working, flex space, serviced office, flexible workspace, hot desking, managed office, shared office, desk booking, virtual office, flex office, shared workspace]
