# Construction: those who design, build and supply buildings and infrastructure.
- id: construction
  name: Construction
  one: a construction-sector business
  field: construction
  near: [real-estate]
  names: [construction, construction industry, construction company, construction firm, building industry, built environment, aec, building trade]
  cues: [construction, construccion, construcciones, constructora, construtora, costruzioni, bau, bouw, bygg, insaat, btp]
  hints: [build, building, projects]
  terms: [job site, building site, subcontractor, building code, blueprint, tender, retrofit, renovation, change order, snagging]
  buyers: [construction-manager, general-contractor, procurement]

- id: general-contractors
  name: General contractors
  parent: construction
  one: a building contractor
  field: building work
  near: [home-builders, civil-construction]
  names: [general contractors, building contractor, main contractor, commercial builder, general contracting, building construction, nonresidential building construction, commercial construction, design build firm, fit out contractor, remodeler]
  cues: [builders, general contractors, general contracting, contracting, constructors, building contractors, construction management, design build, remodeling, renovations, fit out, bauunternehmen, building company]
  hints: [contractors, construction, build, restoration]
  terms: [preconstruction, tenant improvement, fit out, punch list, subcontractor, design and build, site management, ground up, refurbishment, bid package]
  buyers: [construction-manager, general-contractor, procurement]

- id: home-builders
  name: Home builders
  parent: construction
  one: a home builder
  field: house building
  near: [general-contractors, property-development]
  names: [home builders, homebuilder, housebuilder, house builder, residential construction, residential building construction, homebuilding, housebuilding, custom home builder, modular housing]
  cues: [home builders, homebuilders, custom homes, housebuilders, new homes, fertighaus]
  hints: [communities, residential, living, homes]
  terms: [new build, single family home, spec home, show home, model home, subdivision, prefab, timber frame, passive house, house and land]
  buyers: [construction-manager, procurement]

- id: specialty-trades
  name: Specialty trades
  parent: construction
  one: a specialist trade contractor
  field: the building trades
  near: [general-contractors]
  names: [specialty trades, specialty trade contractors, specialist contractor, trade contractor, subcontractor, skilled trades, home services, trades business, building finishing contractors]
  cues: [drywall, painting, painters, decorators, flooring, masonry, carpentry, joinery, scaffolding, glazing, insulation, tiling, plastering, fencing, demolition, fire protection, waterproofing, handyman, bricklaying, locksmith, garage doors]
  hints: [contractors, windows, doors, pools]
  terms: [drywall, plastering, tiling, scaffolding, bricklaying, floor installation, house painting, sprinkler system, window fitting, callout]
  buyers: [construction-manager]

- id: electrical-contractors
  name: Electrical contractors
  parent: specialty-trades
  one: an electrical contractor
  field: electrical work
  near: [plumbing-hvac, solar]
  names: [electrical contractors, electrical contracting, electrical company, electrical firm, electrical business]
  cues: [electrical, electricians, electrical contractors, electrical services, elektro, elektrotechnik]
  hints: [electric, sparks, wiring]
  terms: [rewiring, switchboard, panel upgrade, low voltage, structured cabling, lighting installation, conduit, fuse box, charger installation, electrical inspection]

- id: plumbing-hvac
  name: Plumbing and HVAC
  parent: specialty-trades
  one: a plumbing, heating or cooling contractor
  field: plumbing, heating and cooling
  near: [electrical-contractors]
  names: [plumbing and hvac, hvac, plumbing, hvac company, hvac contractor, plumbing company, mechanical contractor, heating and cooling, plumbing and heating, building equipment contractors]
  cues: [plumbing, plumbers, hvac, heating, air conditioning, heating and air, heating and cooling, refrigeration, mechanical contractors, mechanical services, drain, sanitar, haustechnik, plomberie, fontaneria]
  hints: [mechanical, air, cooling, comfort, climate]
  terms: [heat pump, boiler, furnace, ductwork, water heater, air conditioner, chiller, ventilation, drain cleaning, thermostat, pipework]

- id: roofing
  name: Roofing
  parent: specialty-trades
  one: a roofing contractor
  field: roofing
  names: [roofing, roofing company, roofing contractor, roofing business]
  cues: [roofing, roofers, roof, gutters, cladding, siding, dachdecker, toiture]
  hints: [exteriors]
  terms: [shingle, flat roof, roof replacement, roof repair, guttering, metal roof, slate, flashing, roof membrane, storm damage]

- id: civil-construction
  name: Civil construction
  parent: construction
  one: a civil contractor
  field: building infrastructure
  near: [general-contractors, engineering-firms]
  names: [civil construction, heavy civil, civil contractor, infrastructure construction, infrastructure contractor, highway street and bridge construction, utility system construction, road builder, heavy construction, epc contractor]
  cues: [paving, excavating, excavation, earthworks, earthmoving, civils, groundworks, civil contractors, civil construction, asphalt, piling, tunnelling, dredging, surfacing, tiefbau, strassenbau, travaux publics]
  hints: [infrastructure, highways, grading]
  terms: [highway, bridge, tunnel, earthworks, road surfacing, drainage, pipeline construction, dam, site preparation, public private partnership]
  buyers: [construction-manager, procurement, fleet-manager]

- id: architecture-firms
  name: Architecture firms
  parent: construction
  one: an architecture practice
  field: architectural practice
  near: [engineering-firms, interior-design]
  names: [architecture firms, architecture practice, architectural firm, architecture and planning, architecture studio, architectural practice, architectural services]
  cues: [architects, architecture, architekten, architectes, arquitectos, arquitectura, arquitetura, architetti, arkitekter, architecten, urban design]
  hints: [studio, architectural, atelier, design]
  terms: [masterplan, schematic design, planning application, revit, facade, adaptive reuse, construction documents, riba stages, leed, building design]
  buyers: [architect]

- id: engineering-firms
  name: Engineering firms
  parent: construction
  one: an engineering firm
  field: engineering consultancy
  near: [architecture-firms, civil-construction]
  names: [engineering firms, engineering consultancy, engineering services, civil engineering, consulting engineers, structural engineering firm, surveying firm, surveying and mapping services, engineering consulting]
  cues: [engineers, consulting engineers, engineering consultants, structural engineering, civil engineering, geotechnical, land surveying, land surveyors, quantity surveyors, ingenieurburo, ingenieure, ingenieria, ingenierie, engenharia]
  hints: [engineering, structural, surveying, surveyors]
  terms: [structural design, geotechnical, mep, feasibility study, traffic study, stormwater, topographic survey, building services, seismic, front end engineering design]
  buyers: [engineer, project-manager]

- id: building-materials
  name: Building materials
  parent: construction
  one: a building materials supplier
  field: building materials
  near: [industrial-distribution]
  names: [building materials, building products, construction materials, builders merchant, building supplies, wholesale building materials, building supplier]
  cues: [building materials, building products, building supply, builders merchants, builders supply, brick, baustoffe, roofing supply, gypsum]
  hints: [stone, materials, tile, windows]
  terms: [insulation, plasterboard, brick, roof tile, cladding, windows and doors, rebar, flooring, sealant, natural stone, facade panel]
  buyers: [procurement, plant-manager]

- id: concrete
  name: Concrete and cement
  parent: building-materials
  one: a concrete, cement or aggregates business
  field: concrete and cement
  near: [mining]
  names: [concrete and cement, concrete, cement, ready mix, aggregates, precast, cement maker, concrete producer, lime and gypsum products manufacturing]
  cues: [concrete, cement, ready mix, readymix, redi mix, precast, aggregates, sand and gravel, beton, cementos, ciments, zement]
  hints: [quarry, rock, materials]
  terms: [clinker, admixture, batching plant, fly ash, low carbon concrete, mortar, gravel, cement kiln, concrete block, slag, formwork]
  buyers: [plant-manager, quality, procurement]

- id: timber
  name: Timber
  parent: building-materials
  one: a timber business
  field: timber and wood products
  near: [forestry]
  names: [timber, lumber, wood products, sawmill, lumber yard, timber merchant, wood product manufacturing]
  cues: [timber, lumber, sawmill, wood products, plywood, hardwoods, truss, millwork, holz, sagewerk, maderas]
  hints: [wood, forest]
  terms: [mass timber, cross laminated timber, glulam, plywood, softwood, hardwood, decking, veneer, kiln dried, mdf, engineered wood]

- id: landscaping
  name: Landscaping
  parent: construction
  one: a landscaping business
  field: landscaping
  near: [horticulture]
  names: [landscaping, landscaping services, landscaping company, lawn care, grounds maintenance, landscape contractor, tree care, garden design]
  cues: [landscaping, landscapes, lawn, lawn care, tree service, tree care, tree surgeons, garden design, grounds maintenance, gardening, arborists, gartenbau, paysagiste, landscape architects]
  hints: [gardens, turf, outdoor, grounds]
  terms: [hardscape, mowing, irrigation system, planting plan, patio, snow removal, pruning, mulch, artificial grass, tree removal]

- id: interior-design
  name: Interior design
  parent: construction
  one: an interior design studio
  field: interior design
  near: [architecture-firms, furniture]
  names: [interior design, interior design firm, interior design studio, interiors studio, interior decorating]
  cues: [interiors, interior design, home staging, innenarchitektur, interiorismo, kitchen and bath]
  hints: [decor, design, studio]
  terms: [space planning, ff and e, soft furnishings, mood board, kitchen design, workplace design, wallpaper, home staging, color scheme, lighting design]
  buyers: [designer]

- id: construction-tech
  name: Construction tech
  parent: construction
  one: a construction technology company
  field: construction technology
  near: [software, proptech]
  names: [construction tech, contech, construction technology, construction software, aec software]
  cues: [construction software, construction technologies, contech, bim]
  hints: [build, site]
  terms: [bim, takeoff software, estimating software, reality capture, digital twin, site monitoring, field management app, "3d printed building", clash detection, construction scheduling software]
