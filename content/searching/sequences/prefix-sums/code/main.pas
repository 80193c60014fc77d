// Sumy prefiksowe: suma dowolnego fragmentu tablicy w stałym czasie.
// Wejście: n i q, potem n liczb oraz q par indeksów l r.
// Wyjście: suma a[l..r] dla każdej pary, w osobnych wierszach.
program Main;

{$mode objfpc}{$H+}

type
  TPrefixSums = array of Int64;

function BuildPrefixSums(const Values: array of Integer): TPrefixSums;
var
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Values) + 1);
  // Pod indeksem I stoi suma pierwszych I elementów.
  Result[0] := 0;
  for I := 0 to High(Values) do
    Result[I + 1] := Result[I] + Values[I];
end;

// Zwraca sumę elementów o indeksach od Left do Right włącznie.
function SumRange(const PrefixSums: TPrefixSums; Left, Right: Integer): Int64;
begin
  Result := PrefixSums[Right + 1] - PrefixSums[Left];
end;

var
  Values: array of Integer;
  PrefixSums: TPrefixSums;
  Count, QueryCount, Left, Right, I: Integer;
begin
  Read(Count, QueryCount);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  PrefixSums := BuildPrefixSums(Values);

  for I := 1 to QueryCount do
  begin
    Read(Left, Right);
    WriteLn(SumRange(PrefixSums, Left, Right));
  end;
end.
