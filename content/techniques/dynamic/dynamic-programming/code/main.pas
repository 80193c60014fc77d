// Programowanie dynamiczne: najtańsza trasa po planszy, w prawo i w dół.
// Wejście: n i m, a potem n wierszy po m kosztów.
// Wyjście: koszt trasy, a pod nim jej kroki (D: w dół, P: w prawo).
program Main;

{$mode objfpc}{$H+}

uses
  Math;

type
  TGrid = array of array of Int64;

// Zwraca koszt najtańszego dojścia do każdego pola.
function ComputeCheapestTotals(const Costs: TGrid): TGrid;
var
  I, J: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Costs), Length(Costs[0]));
  // Idziemy wierszami, więc górny i lewy sąsiad mają już swoje wyniki.
  for I := 0 to High(Costs) do
    for J := 0 to High(Costs[I]) do
    begin
      Result[I, J] := Costs[I, J];
      if (I > 0) and (J > 0) then
        Inc(Result[I, J], Min(Result[I - 1, J], Result[I, J - 1]))
      else if I > 0 then
        Inc(Result[I, J], Result[I - 1, J])
      else if J > 0 then
        Inc(Result[I, J], Result[I, J - 1]);
    end;
end;

function RestoreRoute(const Totals: TGrid): string;
var
  I, J: Integer;
begin
  I := High(Totals);
  J := High(Totals[0]);
  Result := StringOfChar(' ', I + J);
  // Cofamy się z mety, zawsze do sąsiada o tańszym dojściu.
  while (I > 0) or (J > 0) do
    if (J = 0) or ((I > 0) and (Totals[I - 1, J] <= Totals[I, J - 1])) then
    begin
      Result[I + J] := 'D';
      Dec(I);
    end
    else
    begin
      Result[I + J] := 'P';
      Dec(J);
    end;
end;

var
  Costs, Totals: TGrid;
  N, M, I, J: Integer;
begin
  Read(N, M);
  SetLength(Costs, N, M);
  for I := 0 to N - 1 do
    for J := 0 to M - 1 do
      Read(Costs[I, J]);

  Totals := ComputeCheapestTotals(Costs);

  WriteLn(Totals[N - 1, M - 1]);
  WriteLn(RestoreRoute(Totals));
end.
