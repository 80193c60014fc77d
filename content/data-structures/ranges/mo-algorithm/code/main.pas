// Algorytm Mo: liczba różnych wartości w każdym z podanych przedziałów.
// Wejście: n i q, potem n liczb oraz q par l r.
// Wyjście: dla każdej pary liczba różnych wartości w przedziale [l, r).
program Main;

{$mode objfpc}{$H+}

uses
  Generics.Collections, Math;

type
  TIntegers = array of Integer;
  TQuery = record
    Start, Stop: Integer;
  end;
  TQueries = array of TQuery;
  TSortKey = record
    Block, Stop, QueryIndex: Integer;
  end;
  TSortKeys = array of TSortKey;
  TIdMap = specialize TDictionary<Integer, Integer>;
  // Zawartość okna.
  TDistinctCounter = record
    Counts: TIntegers;
    DistinctCount: Integer;
  end;

procedure AddValue(var Counter: TDistinctCounter; Value: Integer);
begin
  Inc(Counter.Counts[Value]);
  if Counter.Counts[Value] = 1 then
    Inc(Counter.DistinctCount);
end;

procedure RemoveValue(var Counter: TDistinctCounter; Value: Integer);
begin
  Dec(Counter.Counts[Value]);
  if Counter.Counts[Value] = 0 then
    Dec(Counter.DistinctCount);
end;

// Zastępuje wartości numerami, które mogą być indeksami liczników.
function CompressValues(const Values: TIntegers): TIntegers;
var
  IdByValue: TIdMap;
  I: Integer;
begin
  Result := nil;
  SetLength(Result, Length(Values));
  IdByValue := TIdMap.Create;
  try
    for I := 0 to High(Values) do
    begin
      if not IdByValue.ContainsKey(Values[I]) then
        IdByValue.Add(Values[I], IdByValue.Count);
      Result[I] := IdByValue[Values[I]];
    end;
  finally
    IdByValue.Free;
  end;
end;

function CompareKeys(const A, B: TSortKey): Integer;
begin
  Result := CompareValue(A.Block, B.Block);
  if Result = 0 then
    Result := CompareValue(A.Stop, B.Stop);
end;

// Sortuje przez scalanie, bo biblioteczne TArrayHelper.Sort potrzebuje czasu
// kwadratowego, gdy klucze tworzą na przykład dwie rosnące serie.
procedure SortKeys(var Keys: TSortKeys);
var
  Left, Right: TSortKeys;
  I, J, K: Integer;
begin
  if Length(Keys) < 2 then
    Exit;
  Left := Copy(Keys, 0, Length(Keys) div 2);
  Right := Copy(Keys, Length(Left), Length(Keys) - Length(Left));
  SortKeys(Left);
  SortKeys(Right);
  I := 0;
  J := 0;
  for K := 0 to High(Keys) do
    if (J = Length(Right)) or
      ((I < Length(Left)) and (CompareKeys(Left[I], Right[J]) <= 0)) then
    begin
      Keys[K] := Left[I];
      Inc(I);
    end
    else
    begin
      Keys[K] := Right[J];
      Inc(J);
    end;
end;

// Zwraca klucze zapytań w kolejności ich obsługi.
function OrderQueries(const Queries: TQueries; N: Integer): TSortKeys;
var
  BlockSize, I: Integer;
begin
  Result := nil;
  if Length(Queries) = 0 then
    Exit;
  BlockSize := Max(1, Trunc(N / Sqrt(Length(Queries))));
  SetLength(Result, Length(Queries));
  for I := 0 to High(Queries) do
  begin
    Result[I].Block := Queries[I].Start div BlockSize;
    Result[I].Stop := Queries[I].Stop;
    Result[I].QueryIndex := I;
  end;
  SortKeys(Result);
end;

function RunMoAlgorithm(const Values: TIntegers;
  const Queries: TQueries): TIntegers;
var
  Ids: TIntegers;
  Counter: TDistinctCounter;
  Key: TSortKey;
  Query: TQuery;
  Left, Right: Integer;
begin
  Ids := CompressValues(Values);
  Counter := Default(TDistinctCounter);
  SetLength(Counter.Counts, Length(Ids));
  Result := nil;
  SetLength(Result, Length(Queries));
  Left := 0;
  Right := 0;
  for Key in OrderQueries(Queries, Length(Ids)) do
  begin
    Query := Queries[Key.QueryIndex];
    // Najpierw poszerzamy okno, żeby liczniki nie spadły poniżej zera.
    while Left > Query.Start do
    begin
      Dec(Left);
      AddValue(Counter, Ids[Left]);
    end;
    while Right < Query.Stop do
    begin
      AddValue(Counter, Ids[Right]);
      Inc(Right);
    end;
    while Left < Query.Start do
    begin
      RemoveValue(Counter, Ids[Left]);
      Inc(Left);
    end;
    while Right > Query.Stop do
    begin
      Dec(Right);
      RemoveValue(Counter, Ids[Right]);
    end;
    Result[Key.QueryIndex] := Counter.DistinctCount;
  end;
end;

var
  Values: TIntegers;
  Queries: TQueries;
  N, Q, I, Answer: Integer;
begin
  Read(N, Q);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);
  SetLength(Queries, Q);
  for I := 0 to Q - 1 do
    Read(Queries[I].Start, Queries[I].Stop);

  for Answer in RunMoAlgorithm(Values, Queries) do
    WriteLn(Answer);
end.
