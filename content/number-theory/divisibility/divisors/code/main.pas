// Dzielniki liczby: znajduje je parami, próbując tylko do pierwiastka.
// Wejście: liczba całkowita n od 1 do 10^12.
// Wyjście: dzielniki rosnąco, a pod nimi ich liczba i suma.
program Main;

{$mode objfpc}{$H+}

type
  TInt64Array = array of Int64;

function FindDivisors(N: Int64): TInt64Array;
var
  Cofactors: TInt64Array;
  D: Int64;
  I: Integer;
begin
  Result := nil;
  Cofactors := nil;
  D := 1;
  while D * D <= N do
  begin
    if N mod D = 0 then
    begin
      Insert(D, Result, Length(Result));
      // Pierwiastek tworzy parę sam ze sobą, więc bierzemy go raz.
      if D * D <> N then
        Insert(N div D, Cofactors, Length(Cofactors));
    end;
    Inc(D);
  end;
  // Duże dzielniki pojawiały się malejąco.
  for I := High(Cofactors) downto 0 do
    Insert(Cofactors[I], Result, Length(Result));
end;

var
  Divisors: TInt64Array;
  N, Sum: Int64;
  I: Integer;
begin
  Read(N);
  Divisors := FindDivisors(N);
  Sum := 0;
  for I := 0 to High(Divisors) do
  begin
    if I > 0 then
      Write(' ');
    Write(Divisors[I]);
    Inc(Sum, Divisors[I]);
  end;
  WriteLn;
  WriteLn(Length(Divisors), ' ', Sum);
end.
