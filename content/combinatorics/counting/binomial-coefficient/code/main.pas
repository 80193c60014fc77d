// Symbol Newtona: liczy sposoby wybrania k elementów spośród n.
// Wejście: liczba n od 0 do 66 i liczba k.
// Wyjście: symbol „n po k”, a pod nim wiersz n trójkąta Pascala.
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TRow = array of Int64;

function BinomialCoefficient(N, K: Integer): Int64;
var
  I: Integer;
  Factor: Int64;
begin
  if (K < 0) or (K > N) then
    Exit(0);
  Result := 1;
  for I := 1 to Min(K, N - K) do
  begin
    Factor := N - I + 1;
    // To Result * Factor div I, ale bez iloczynu większego od wyniku.
    Result := (Result div I) * Factor + (Result mod I) * Factor div I;
  end;
end;

function BuildPascalRow(N: Integer): TRow;
var
  I, J: Integer;
begin
  Result := nil;
  SetLength(Result, N + 1);
  for I := 0 to N do
  begin
    Result[I] := 1;
    // Od prawej, żeby lewy sąsiad pochodził z poprzedniego wiersza.
    for J := I - 1 downto 1 do
      Inc(Result[J], Result[J - 1]);
  end;
end;

var
  N, K, J: Integer;
  Row: TRow;
begin
  Read(N, K);
  WriteLn(BinomialCoefficient(N, K));

  Row := BuildPascalRow(N);
  for J := 0 to N - 1 do
    Write(Row[J], ' ');
  WriteLn(Row[N]);
end.
