// Sortowanie kubełkowe: n kubełków, każdy sortowany przez wstawianie.
// Wejście: n, a potem n liczb całkowitych.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

type
  TBucket = record
    Items: array of Integer;
    Count: Integer;
  end;

procedure AppendValue(var Bucket: TBucket; Value: Integer);
begin
  // Podwajanie pojemności daje stały koszt zamortyzowany.
  if Bucket.Count = Length(Bucket.Items) then
    SetLength(Bucket.Items, 2 * Bucket.Count + 1);
  Bucket.Items[Bucket.Count] := Value;
  Inc(Bucket.Count);
end;

procedure InsertionSort(var Bucket: TBucket);
var
  Value, I, J: Integer;
begin
  for I := 1 to Bucket.Count - 1 do
  begin
    Value := Bucket.Items[I];
    J := I;
    while (J > 0) and (Bucket.Items[J - 1] > Value) do
    begin
      Bucket.Items[J] := Bucket.Items[J - 1];
      Dec(J);
    end;
    Bucket.Items[J] := Value;
  end;
end;

procedure BucketSort(var Values: array of Integer);
var
  Buckets: array of TBucket;
  // Iloczyn we wzorze na numer kubełka wymaga 64 bitów.
  Minimum, Maximum, RangeSize: Int64;
  Value, Index, Position, I: Integer;
begin
  if Length(Values) = 0 then
    Exit;
  Minimum := Values[0];
  Maximum := Values[0];
  for Value in Values do
    if Value < Minimum then
      Minimum := Value
    else if Value > Maximum then
      Maximum := Value;
  // Dzięki dodanej jedynce numer kubełka jest zawsze mniejszy od n.
  RangeSize := Maximum - Minimum + 1;

  // SetLength zeruje nowe rekordy, więc kubełki są na początku puste.
  SetLength(Buckets, Length(Values));
  for Value in Values do
  begin
    Index := (Value - Minimum) * Length(Buckets) div RangeSize;
    AppendValue(Buckets[Index], Value);
  end;

  Position := 0;
  for Index := 0 to High(Buckets) do
  begin
    InsertionSort(Buckets[Index]);
    for I := 0 to Buckets[Index].Count - 1 do
      Values[Position + I] := Buckets[Index].Items[I];
    Inc(Position, Buckets[Index].Count);
  end;
end;

var
  Values: array of Integer;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  BucketSort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
