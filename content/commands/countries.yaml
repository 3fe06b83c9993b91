patterns:
  capital: |
    ((<whatIs>|(which|where|what city|which city) is|name|tell me|give me) )?(the )?(name of the )?(capital|capitol)( city)? (of|for) {country}( is| called)?
  currency: |
    ((<whatIs>|which is|name|tell me) )?(the )?(name of the )?(official |national )?currency( used)? (of|in|for) {country}( is| called)?
    (what|which) (currency|money) (do (they|people|you|i|we) (use|spend|need)|is (used|spent)|(dem|they) (dey )?(use|spend)) (in|for) {country}
    (what|which) (currency|money) (does |do |is )?(?!(do )?(you|i) ){country} (uses?|have|spend|using)
  # These are ordinary talk unless they name a country or a capital.
  capitalIfKnown: |
    (<whatIs> )?{country} capital( city)?( is( what)?)?
  currencyIfKnown: |
    (<whatIs> |what about )?{country} currency( is( what)?)?
    what do (they|people) spend in {country}
  countryOfCapital: |
    {city} is the capital( city)? of( (what|which|where)( country)?)?
    (what|which) country( is| has) {city} (the capital of|as (its|it is|the) capital|in)
    (what|which) countrys? capital is {city}
    where is {city}( located)?
replies:
  capital:
    - The capital of {country} is {capital}.
    - For {country}, that's {capital}.
  currency:
    - The currency of {country} is the {currency}.
    - In {country} they use the {currency}.
  countryOfCapital:
    - '{capital} is the capital of {country}.'
  askWhich:
    - Do you mean {countries}?
    - Which one, {countries}?
  unknown:
    - I only know that for countries, and I can't find “{query}” among them.
    - “{query}” isn't on my list of countries, and I'd rather not guess.
