-- Every prefix of every term (edge n-grams), so that a prefix search is an exact lookup in a GIN index.
-- Not marked PARALLEL SAFE: starting a parallel worker takes several times as long as a search.
CREATE FUNCTION term_prefixes(terms tsvector) RETURNS tsvector LANGUAGE sql IMMUTABLE STRICT COST 1000 AS $$
  SELECT array_to_tsvector(array(
    SELECT left(term, generate_series(1, length(term))) FROM unnest(tsvector_to_array(terms)) AS term
  ))
$$;
