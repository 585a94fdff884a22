# Funding stages from earliest to latest. A phrase that spans several stages stands under each.
stages:
  - { name: Pre-seed, phrases: [pre seed, first check, first cheque, idea stage, angel round, friends and family, early stage, earliest stage] }
  - { name: Seed, phrases: [pre series a, seed, seed round, seed stage, seed funding, first check, first cheque, angel round, early stage] }
  - { name: Series A, phrases: [series a, early stage, post seed] }
  - { name: Series B, phrases: [series b, growth stage, growth round, growth equity, scale up, scaleup] }
  - { name: Series C+, phrases: [series c, series d, series e, series f, late stage, later stage, growth stage, growth round, growth equity, pre ipo, crossover, unicorn] }
  - { name: Public, phrases: [publicly traded, public company, listed company, publicly listed, post ipo] }

# Company sizes, as head counts.
sizes:
  - { phrases: [startup, start up], min: 1, max: 200 }
  - { phrases: [small, boutique, tiny, smb, small business], min: 1, max: 200 }
  - { phrases: [sme], min: 1, max: 500 }
  - { phrases: [mid size, mid sized, midsize, midsized, medium sized, mid market, midmarket], min: 51, max: 5000 }
  - { phrases: [large, big, major, enterprise, multinational, fortune 500, ftse 100, corporates], min: 500 }

# The stages at which each kind of investor usually comes in.
usualStages:
  angel-investor: [Pre-seed, Seed]
  private-equity-investor: [Series C+, Public]
