// Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
// Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
// Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
program Main;

{$mode objfpc}{$H+}

type
  TIntegers = array of Integer;
  TDecision = (Granted, Unsafe, Unavailable, OverLimit);
  TProcess = record
    Allocation, Need: TIntegers;
  end;
  TBanker = record
    Available: TIntegers;
    Processes: array of TProcess;
  end;

function IsWithin(const Amounts, Limits: TIntegers): Boolean;
var
  J: Integer;
begin
  for J := 0 to High(Amounts) do
    if Amounts[J] > Limits[J] then
      Exit(False);
  Result := True;
end;

function FindRunnable(const Banker: TBanker; const Finished: array of Boolean;
  const Work: TIntegers): Integer;
var
  I: Integer;
begin
  for I := 0 to High(Finished) do
    if not Finished[I] and IsWithin(Banker.Processes[I].Need, Work) then
      Exit(I);
  Result := -1;
end;

// Zwraca False w stanie niebezpiecznym.
function FindSafeSequence(const Banker: TBanker;
  out Sequence: TIntegers): Boolean;
var
  Work: TIntegers;
  Finished: array of Boolean = nil;
  Step, Id, J: Integer;
begin
  // Zwykłe przypisanie nie skopiowałoby tablicy dynamicznej.
  Work := Copy(Banker.Available);
  SetLength(Finished, Length(Banker.Processes));
  Sequence := nil;
  SetLength(Sequence, Length(Banker.Processes));
  for Step := 0 to High(Sequence) do
  begin
    Id := FindRunnable(Banker, Finished, Work);
    if Id = -1 then
      Exit(False);
    // Zasobów w Work nie ubywa, więc wyboru nie trzeba cofać.
    for J := 0 to High(Work) do
      Inc(Work[J], Banker.Processes[Id].Allocation[J]);
    Finished[Id] := True;
    Sequence[Step] := Id;
  end;
  Result := True;
end;

// Znak 1 przydziela zasoby, a -1 cofa przydział.
procedure MoveResources(var Banker: TBanker; Id: Integer;
  const Amounts: TIntegers; Sign: Integer);
var
  J: Integer;
begin
  for J := 0 to High(Amounts) do
  begin
    Dec(Banker.Available[J], Sign * Amounts[J]);
    Dec(Banker.Processes[Id].Need[J], Sign * Amounts[J]);
    Inc(Banker.Processes[Id].Allocation[J], Sign * Amounts[J]);
  end;
end;

function RequestResources(var Banker: TBanker; Id: Integer;
  const Amounts: TIntegers): TDecision;
var
  Sequence: TIntegers;
begin
  if not IsWithin(Amounts, Banker.Processes[Id].Need) then
    Exit(OverLimit);
  if not IsWithin(Amounts, Banker.Available) then
    Exit(Unavailable);
  MoveResources(Banker, Id, Amounts, 1);
  if FindSafeSequence(Banker, Sequence) then
    Exit(Granted);
  MoveResources(Banker, Id, Amounts, -1);
  Result := Unsafe;
end;

function ReadVector(M: Integer): TIntegers;
var
  J: Integer;
begin
  Result := nil;
  SetLength(Result, M);
  for J := 0 to M - 1 do
    Read(Result[J]);
end;

function ReadProcess(M: Integer): TProcess;
var
  Maximum: TIntegers;
  J: Integer;
begin
  Result.Allocation := ReadVector(M);
  Maximum := ReadVector(M);
  SetLength(Result.Need, M);
  for J := 0 to M - 1 do
    Result.Need[J] := Maximum[J] - Result.Allocation[J];
end;

const
  Labels: array[TDecision] of string = ('TAK', 'NIE', 'BRAK', 'LIMIT');

var
  Banker: TBanker;
  Sequence: TIntegers;
  N, M, RequestCount, Id, I: Integer;
begin
  Read(N, M, RequestCount);
  Banker.Available := ReadVector(M);
  SetLength(Banker.Processes, N);
  for I := 0 to N - 1 do
    Banker.Processes[I] := ReadProcess(M);
  if FindSafeSequence(Banker, Sequence) then
  begin
    for I := 0 to N - 2 do
      Write(Sequence[I], ' ');
    WriteLn(Sequence[N - 1]);
  end
  else
    WriteLn('BRAK');
  for I := 1 to RequestCount do
  begin
    Read(Id);
    WriteLn(Labels[RequestResources(Banker, Id, ReadVector(M))]);
  end;
end.
