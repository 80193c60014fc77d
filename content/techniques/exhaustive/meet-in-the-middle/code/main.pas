// Spotkanie w połowie drogi: największa suma podzbioru w granicach limitu.
// Wejście: n i nieujemny limit, a potem n liczb całkowitych.
// Wyjście: największa suma, a pod nią indeksy jej składników.
program Main;

{$mode objfpc}{$H+}

type
  // Kolejne bity maski mówią, które elementy należą do podzbioru.
  TSubset = record
    Sum, Mask: Int64;
  end;
  TSubsets = array of TSubset;

function MergeBySum(const A, B: TSubsets): TSubsets;
var
  I, J, K: Integer;
begin
  Result := nil;
  SetLength(Result, Length(A) + Length(B));
  I := 0;
  J := 0;
  for K := 0 to High(Result) do
    if (J > High(B)) or ((I <= High(A)) and (A[I].Sum <= B[J].Sum)) then
    begin
      Result[K] := A[I];
      Inc(I);
    end
    else
    begin
      Result[K] := B[J];
      Inc(J);
    end;
end;

// Zwraca podzbiory zakresu od First do Last włącznie w kolejności sum.
function ListSubsets(const Values: array of Int64;
  First, Last: Integer): TSubsets;
var
  Supersets: TSubsets;
  I, K: Integer;
begin
  Result := [Default(TSubset)];
  for I := First to Last do
  begin
    Supersets := Copy(Result);
    for K := 0 to High(Supersets) do
    begin
      Inc(Supersets[K].Sum, Values[I]);
      Supersets[K].Mask := Supersets[K].Mask or (Int64(1) shl I);
    end;
    // Obie listy są uporządkowane, więc je scalamy. Biblioteczne sortowanie
    // potrafi na takich danych działać w czasie kwadratowym.
    Result := MergeBySum(Result, Supersets);
  end;
end;

function MeetInTheMiddle(const Values: array of Int64; Limit: Int64): TSubset;
var
  Left, Right: TSubsets;
  Middle, I, J: Integer;
  Total: Int64;
begin
  Middle := Length(Values) div 2;
  Left := ListSubsets(Values, 0, Middle - 1);
  Right := ListSubsets(Values, Middle, High(Values));

  Result := Default(TSubset);
  I := 0;
  J := High(Right);
  // Para lepsza od rekordu ma lewy indeks >= I, a prawy <= J.
  while (I <= High(Left)) and (J >= 0) do
  begin
    Total := Left[I].Sum + Right[J].Sum;
    if Total > Limit then
      Dec(J)
    else
    begin
      if Total > Result.Sum then
      begin
        Result.Sum := Total;
        Result.Mask := Left[I].Mask or Right[J].Mask;
      end;
      Inc(I);
    end;
  end;
end;

var
  Values: array of Int64;
  Limit: Int64;
  Best: TSubset;
  N, I: Integer;
  Separator: string = '';
begin
  Read(N, Limit);
  SetLength(Values, N);
  for I := 0 to N - 1 do
    Read(Values[I]);

  Best := MeetInTheMiddle(Values, Limit);

  WriteLn(Best.Sum);
  for I := 0 to N - 1 do
    if Odd(Best.Mask shr I) then
    begin
      Write(Separator, I);
      Separator := ' ';
    end;
  WriteLn;
end.
