# Najmniejsza wspólna wielokrotność: oblicza NWW za pomocą NWD.
# Wejście: n, a potem n liczb całkowitych.
# Wyjście: NWW wszystkich liczb.

def compute_lcm(a, b)
  return 0 if a.zero? || b.zero?

  # NWD jest dzielnikiem a, więc dzielenie nie zostawia reszty.
  (a / a.gcd(b) * b).abs
end

def compute_lcm_of_all(values)
  values.reduce(1) { |result, value| compute_lcm(result, value) }
end

def main
  count, *values = $stdin.read.split.map(&:to_i)
  puts compute_lcm_of_all(values.first(count))
end

main if __FILE__ == $PROGRAM_NAME
