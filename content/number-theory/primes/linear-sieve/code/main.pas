// Sito liniowe: wyznacza liczby pierwsze i najmniejsze dzielniki pierwsze.
// Wejście: n i q, a potem q liczb od 2 do n.
// Wyjście: wiersz liczb pierwszych do n i po wierszu czynników każdej liczby.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;

procedure LinearSieve(N: Integer; out Primes, SmallestFactors: TIntegers);
var
  I, J, P, PrimeCount: Integer;
begin
  // SetLength wypełnia nową tablicę zerami.
  SetLength(SmallestFactors, N + 1);
  SetLength(Primes, N);
  PrimeCount := 0;
  for I := 2 to N do
  begin
    if SmallestFactors[I] = 0 then
    begin
      SmallestFactors[I] := I;
      Primes[PrimeCount] := I;
      Inc(PrimeCount);
    end;
    for J := 0 to PrimeCount - 1 do
    begin
      P := Primes[J];
      // Tworzymy tylko iloczyny, których najmniejszym czynnikiem jest P.
      if (P > SmallestFactors[I]) or (P * I > N) then
        Break;
      SmallestFactors[P * I] := P;
    end;
  end;
  SetLength(Primes, PrimeCount);
end;

function FindFactors(Value: Integer;
  const SmallestFactors: TIntegers): TIntegers;
begin
  Result := nil;
  while Value > 1 do
  begin
    Insert(SmallestFactors[Value], Result, Length(Result));
    Value := Value div SmallestFactors[Value];
  end;
end;

procedure PrintValues(const Values: TIntegers);
var
  I: Integer;
begin
  for I := 0 to High(Values) do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end;

var
  N, QueryCount, Value, I: Integer;
  Primes, SmallestFactors: TIntegers;
begin
  Read(N, QueryCount);
  LinearSieve(N, Primes, SmallestFactors);
  PrintValues(Primes);
  for I := 1 to QueryCount do
  begin
    Read(Value);
    PrintValues(FindFactors(Value, SmallestFactors));
  end;
end.
