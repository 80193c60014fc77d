# Algorytm Kadane'a: niepusty spójny podciąg o największej sumie.
# Wejście: n (co najmniej 1), a potem n liczb.
# Wyjście: największa suma, a pod nią indeksy końców fragmentu.

# Zwraca sumę, pierwszy i ostatni indeks. Tablica values nie może być pusta.
def find_maximum_subarray(values)
  best = { sum: values.first, left: 0, right: 0 }
  # Suma i początek najlepszego fragmentu o końcu w bieżącym elemencie.
  current_sum = values.first
  start = 0
  (1...values.size).each do |i|
    # Przedłużać opłaca się tylko fragment o dodatniej sumie.
    if current_sum.positive?
      current_sum += values[i]
    else
      current_sum = values[i]
      start = i
    end
    if current_sum > best[:sum]
      best = { sum: current_sum, left: start, right: i }
    end
  end
  best
end

def main
  count, *numbers = $stdin.read.split.map(&:to_i)
  best = find_maximum_subarray(numbers.first(count))
  puts best[:sum]
  puts "#{best[:left]} #{best[:right]}"
end

main if __FILE__ == $PROGRAM_NAME
