# Designing, planning and surveying buildings and infrastructure.
- id: architect
  name: Architect
  plural: architects
  near: [architectural-technologist, interior-designer, landscape-architect]
  titles: [architect, project architect, design architect, registered architect, licensed architect, chartered architect, building architect, residential architect, conservation architect, architectural designer, architectural assistant, building designer, architekt, architecte, arquitecto, architetto, arquitecta, arquiteto, arquiteta, architektin, architetta, intern architect, architectural associate]
  areas: [architectural design]
  at:
    - { industries: [architecture-firms], titles: [principal, partner, associate, director, owner, associate director, design director, studio director, designer, project designer, job captain, architecture, managing principal] }
    - { industries: [construction, real-estate], titles: [architecture] }
  industries: [architecture-firms]
  duty: design buildings and see them through to site
  leads: win commissions and lead building design
  terms: [riba, aia, planning permission, schematic design, house extension, passive house, construction documents, design development drawings, ncarb, riba stages, loft conversion, floor plan, adaptive reuse, listed building, permit drawings, construction administration, archicad, building design, massing, passivhaus, house design]
  buys: [building products, design software, facade systems, windows, cladding, rendering services]

- id: architectural-technologist
  name: Architectural technologist
  plural: architectural technologists
  near: [architect, drafter]
  titles: [architectural technologist, architectural technician, bim manager, bim coordinator, bim modeller, bim modeler, revit technician, specification writer, vdc engineer]
  areas: [bim, vdc, virtual design and construction, digital construction]
  industries: [construction]
  duty: detail buildings and manage their digital models
  terms: [revit, navisworks, clash detection, iso 19650, construction detailing, ifc model, cobie, point cloud, scan to bim, bim execution plan, dynamo script, nbs specification, working drawings, model coordination, bim 360, ciat, 4d sequencing, common data environment]
  buys: [bim software, laser scanning]

- id: interior-designer
  name: Interior designer
  plural: interior designers
  near: [architect]
  titles: [interior designer, interior architect, interior decorator, interior stylist, kitchen designer, kitchen and bath designer, home stager, ff&e designer, workplace designer, innenarchitekt, innenarchitektin, architecte d'intérieur, interiorista, diseñadora de interiores, décoratrice, interieurarchitect, interior design director, interior design manager]
  areas: [interior design, interiors, interior architecture]
  at:
    - { industries: [interior-design], titles: [designer, principal, owner, design director, creative director, principal designer] }
  industries: [interior-design]
  duty: plan and furnish interior spaces
  terms: [space planning, ff&e, mood board, home decor, soft furnishings, ncidq, colour scheme, finishes schedule, kitchen design, bathroom design, home staging, workplace design, hospitality interiors, furniture selection, window treatment, redecorate, sketchup, room layout]
  buys: [furniture, lighting, fabrics, flooring, tiles, artwork, wallcoverings, rugs, homeware]

- id: landscape-architect
  name: Landscape architect
  plural: landscape architects
  near: [architect, gardener, urban-planner]
  titles: [landscape architect, landscape designer, garden designer, landscape planner, landschaftsarchitekt, paisajista, architecte paysagiste]
  areas: [landscape architecture, landscape design]
  duty: design parks, gardens and outdoor spaces
  terms: [planting design, public realm, hardscape, green infrastructure, garden design, planting plan, streetscape, lvia, asla, cmli, park design, rain garden, green roof, playground design, native planting, softscape, open space design, landscape masterplan]
  buys: [street furniture, paving, plants]

- id: urban-planner
  name: Urban planner
  plural: urban planners
  near: [architect, transport-planner, planning-lawyer]
  titles: [urban planner, town planner, city planner, regional planner, land use planner, planning officer, planning consultant, urban designer, zoning administrator, spatial planner, masterplanner, mrtpi, aicp, stadtplaner, urbaniste, urbanista, stedenbouwkundige]
  areas: [urban planning, town planning, urban design, planning and zoning, planning policy, city planning]
  at:
    - { industries: [local-government], titles: [planner, planning, development management, community development] }
  duty: decide and advise on how land is used
  leads: set local plans and steer major approvals
  terms: [zoning, planning permission, planning application, local plan, rezoning, land use, comprehensive plan, section 106, planning appeal, masterplan, zoning variance, ceqa, placemaking, change of use, permitted development, transit oriented, green belt, planning committee, land entitlement]
  buys: [planning software, community engagement platform]

- id: civil-engineer
  name: Civil engineer
  plural: civil engineers
  is: engineer
  near: [structural-engineer, construction-manager, water-engineer, geotechnical-engineer]
  titles: [civil engineer, highway engineer, roadway engineer, municipal engineer, city engineer, county engineer, drainage engineer, land development engineer, pavement engineer, resident engineer, civil designer, bauingenieur, engenheiro civil, engenheira civil, ingeniero civil, ingeniera civil, ingénieur génie civil, ingegnere civile, ingeniero de caminos, bauingenieurin, civiel ingenieur]
  areas: [civil engineering, public works, highways, civil works, civils]
  at:
    - { industries: [civil-construction], titles: [engineer, infrastructure engineer, design engineer] }
    - { industries: [local-government, national-government], titles: [executive engineer, superintending engineer, assistant engineer] }
  duty: design roads, drainage and other public works
  leads: lead infrastructure schemes and let contracts
  terms: [civil 3d, earthworks, stormwater, road design, public infrastructure, drainage design, highway design, site civil, culvert, microdrainage, suds, openroads, pavement design, erosion control, roads and bridges, section 278, utility design, aashto, site grading]
  buys: [civil design software, drainage products, survey services]

- id: structural-engineer
  name: Structural engineer
  plural: structural engineers
  is: engineer
  near: [civil-engineer]
  titles: [structural engineer, bridge engineer, structural designer, structural design engineer, facade engineer, temporary works engineer, mistructe, statiker, tragwerksplaner, ingénieur structure, calculista, ingeniero estructural]
  areas: [structural engineering, structural design]
  duty: make sure that buildings and bridges stand up
  terms: [load bearing, reinforced concrete, steel design, seismic design, structural calculation, etabs, eurocode, staad, sap2000, foundation design, post tensioned, steel beam, structural survey, subsidence, bridge design, load path, mass timber, wind load, underpinning, wall removal]
  buys: [structural analysis software, structural steel, fixings]

- id: geotechnical-engineer
  name: Geotechnical engineer
  plural: geotechnical engineers
  is: engineer
  near: [civil-engineer, geologist, structural-engineer]
  titles: [geotechnical engineer, engineering geologist, ground engineer, tunnel engineer, soils engineer, tailings engineer]
  areas: [geotechnical, geotechnics, ground engineering, tunnelling]
  duty: test the ground and design foundations
  terms: [site investigation, piling, slope stability, borehole, retaining wall, soil mechanics, plaxis, ground investigation, ground improvement, liquefaction, bearing capacity, cone penetration, deep excavation, tbm, landslide, rock mechanics, soil report, dewatering]
  buys: [ground investigation, monitoring instruments]

- id: building-services-engineer
  name: Building services engineer
  plural: building services engineers
  is: engineer
  near: [mechanical-engineer, hvac-technician, energy-manager, electrical-engineer]
  titles: [building services engineer, mep engineer, mep manager, mep designer, hvac engineer, m&e engineer, hvac design engineer, plumbing engineer, public health engineer, building physicist, mep coordinator]
  areas: [building services]
  duty: design heating, cooling and power for buildings
  terms: [hvac design, heat load, ventilation, ashrae, cibse, energy modelling, mep design, duct sizing, chilled water, heat network, air handling, thermal modelling, ies ve, part l, breeam, leed, plant room, overheating assessment, lighting calculation]
  buys: [hvac equipment, building controls]

- id: fire-engineer
  name: Fire engineer
  plural: fire engineers
  is: engineer
  near: [health-safety, firefighter, building-inspector]
  titles: [fire engineer, fire protection engineer, fire safety engineer, fire risk assessor, sprinkler designer]
  areas: [fire safety, fire protection, fire engineering]
  duty: design buildings to resist fire and allow escape
  terms: [fire strategy, nfpa, smoke control, sprinkler, fire risk assessment, cladding, means of escape, compartmentation, fire door, evacuation modelling, ews1, fire suppression, passive fire, fire alarm design, life safety code, bs 9999, fire stopping, building safety act, fire modelling]

- id: transport-planner
  name: Transport planner
  plural: transport planners
  near: [urban-planner, civil-engineer]
  titles: [transport planner, transportation planner, traffic engineer, transportation engineer, transit planner, transport modeller, mobility planner]
  areas: [transport planning, transportation planning, traffic engineering, active travel]
  duty: plan how people and traffic move
  terms: [traffic model, transport assessment, cycle lane, road safety, travel demand, vissim, traffic impact study, signal timing, junction design, travel plan, traffic calming, complete streets, vision zero, parking study, trip generation, bus rapid transit, traffic count, traffic congestion]
  buys: [traffic data, traffic modelling software]

- id: land-surveyor
  name: Land surveyor
  plural: land surveyors
  near: [gis-specialist, civil-engineer]
  titles: [land surveyor, surveyor, survey technician, geomatics engineer, hydrographic surveyor, mine surveyor, engineering surveyor, setting out engineer, survey party chief, topógrafo, géomètre, vermessungsingenieur, landmeter, agrimensor]
  areas: [land surveying, surveying, geomatics]
  duty: measure land and fix its boundaries
  terms: [boundary survey, topographic survey, total station, gnss, cadastral, alta survey, construction staking, property line, plat, rtk, trimble, measured survey, laser scanning, bathymetric, geodetic, boundary dispute, utility survey, lidar]
  buys: [survey equipment, survey drones]

- id: gis-specialist
  name: GIS specialist
  plural: GIS specialists
  near: [land-surveyor]
  titles: [gis specialist, cartographer, gis technician, geospatial engineer, remote sensing scientist, photogrammetrist]
  areas: [gis, geospatial, remote sensing, earth observation]
  duty: make maps and analyse location data
  terms: [arcgis, qgis, satellite imagery, spatial analysis, cartography, esri, postgis, geodatabase, web mapping, earth engine, geocoding, shapefile, ndvi, land cover, mapbox, spatial data, raster, map making]
  buys: [satellite imagery, gis software]

- id: quantity-surveyor
  name: Quantity surveyor
  plural: quantity surveyors
  near: [estimator, construction-manager]
  titles: [quantity surveyor, qs, cost consultant, cost engineer, cost planner, cost manager, économiste de la construction, aparejador]
  areas: [quantity surveying]
  at:
    - { industries: [general-contractors, civil-construction, home-builders, specialty-trades], titles: [commercial manager, commercial director, surveyor, cost management, contract administrator] }
  industries: [construction]
  duty: cost building work and control its payments
  leads: own project margins and let subcontracts
  terms: [bill of quantities, cost plan, final account, jct, nec contract, fidic, boq, interim valuation, variation account, value engineering, cvr, nrm, payment application, construction cost, costx, subcontract procurement, employer's agent, build cost, loss and expense]
  buys: [subcontractors, cost management software]

- id: building-surveyor
  name: Building surveyor
  plural: building surveyors
  near: [building-inspector, valuer]
  titles: [building surveyor, chartered surveyor, chartered building surveyor, party wall surveyor, home inspector, property inspector]
  areas: [building surveying, building consultancy]
  duty: inspect buildings and advise on their defects
  terms: [condition survey, dilapidations, party wall, home inspection, damp, rics, homebuyer report, defect diagnosis, schedule of condition, structural survey, dry rot, reinstatement cost, snagging survey, property condition assessment, radon, building pathology, house survey, internachi, building defect]

- id: building-inspector
  name: Building inspector
  plural: building inspectors
  near: [building-surveyor]
  titles: [building inspector, building control officer, building control surveyor, building official, code enforcement officer, plans examiner, building certifier, construction inspector, clerk of works]
  areas: [building control, code enforcement]
  duty: check that building work meets the rules
  terms: [building code, building regulations, building permit, certificate of occupancy, plan review, plan check, code compliance, code violation, icc certified, completion certificate, rough in inspection, stop work order, dangerous structure, approved inspector, ibc, framing inspection, occupancy permit, special inspection]
  buys: [permitting software]
