# Algorytm żółwia i zająca: cykl w ciągu x, f(x), f(f(x)), ...
# Wejście: pierwszy wyraz oraz c i m ze wzoru f(x) = (x * x + c) mod m.
# Wyjście: długość ogona i długość cyklu.

# Zwraca długość ogona i długość cyklu. Blok oblicza następny wyraz.
def find_cycle(start, &f)
  tortoise = f.call(start)
  hare = f.call(f.call(start))
  until tortoise == hare
    tortoise = f.call(tortoise)
    hare = f.call(f.call(hare))
  end

  # Zając wyprzedza start o pełne okrążenia, więc w równym tempie
  # obaj dotrą do początku cyklu jednocześnie.
  tortoise = start
  tail_length = 0
  until tortoise == hare
    tortoise = f.call(tortoise)
    hare = f.call(hare)
    tail_length += 1
  end

  # Żółw stoi, a zając mierzy jedno okrążenie.
  hare = f.call(tortoise)
  cycle_length = 1
  until tortoise == hare
    hare = f.call(hare)
    cycle_length += 1
  end
  [tail_length, cycle_length]
end

def main
  start, increment, modulus = $stdin.read.split.map(&:to_i)
  lengths = find_cycle(start) { |x| ((x * x) + increment) % modulus }
  puts lengths.join(" ")
end

main if __FILE__ == $PROGRAM_NAME
