# Sumowanie Kahana: dodaje liczby, odzyskując błędy zaokrągleń.
# Wejście: n, a potem n liczb rzeczywistych.
# Wyjście: zwykła suma, a pod nią suma Kahana.

def compute_kahan_sum(values)
  sum = 0.0
  compensation = 0.0
  values.each do |value|
    term = value + compensation
    next_sum = sum + term
    # W nawiasie jest to, o ile suma naprawdę urosła.
    compensation = term - (next_sum - sum)
    sum = next_sum
  end
  sum
end

# Nie używamy `Array#sum`, bo ta metoda sama stosuje poprawkę.
def compute_naive_sum(values)
  values.reduce(0.0, :+)
end

def main
  values = $stdin.read.split.drop(1).map(&:to_f)
  puts format('%.6f', compute_naive_sum(values))
  puts format('%.6f', compute_kahan_sum(values))
end

main if __FILE__ == $PROGRAM_NAME
