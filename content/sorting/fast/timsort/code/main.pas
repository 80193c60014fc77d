// Timsort: porządkuje liczby całkowite niemalejąco.
// Wejście: n, a potem n liczb.
// Wyjście: posortowane liczby w jednym wierszu.
program Main;

{$mode objfpc}{$H+}

const
  MinMerge = 64;
  MinGallop = 7;

type
  TValues = array of Integer;
  TRun = record
    Start, Length: Integer;
  end;
  TRuns = array of TRun;

function PrecedesKey(Value, Key: Integer; SkipEqual: Boolean): Boolean;
begin
  if SkipEqual then
    Result := Value <= Key
  else
    Result := Value < Key;
end;

// Mija elementy mniejsze od Key, a przy SkipEqual też równe.
function FindBoundary(const Values: TValues; Lower, Upper, Key: Integer;
  SkipEqual: Boolean): Integer;
var
  Middle: Integer;
begin
  while Lower < Upper do
  begin
    Middle := Lower + (Upper - Lower) div 2;
    if PrecedesKey(Values[Middle], Key, SkipEqual) then
      Lower := Middle + 1
    else
      Upper := Middle;
  end;
  Result := Lower;
end;

// Galop: coraz dłuższe skoki zawężają zakres wyszukiwania binarnego.
function FindBlockEnd(const Values: TValues; Lower, Upper, Key: Integer;
  SkipEqual: Boolean): Integer;
var
  Step, Probe: Integer;
begin
  Step := 1;
  while Step <= Upper - Lower do
  begin
    Probe := Lower + Step - 1;
    if not PrecedesKey(Values[Probe], Key, SkipEqual) then
    begin
      Upper := Probe;
      Break;
    end;
    Lower := Probe + 1;
    Step := 2 * Step;
  end;
  Result := FindBoundary(Values, Lower, Upper, Key, SkipEqual);
end;

procedure ReverseRange(var Values: TValues; First, Last: Integer);
var
  Saved: Integer;
begin
  while First < Last do
  begin
    Saved := Values[First];
    Values[First] := Values[Last];
    Values[Last] := Saved;
    Inc(First);
    Dec(Last);
  end;
end;

function BuildRun(var Values: TValues; Start, MinRun: Integer): TRun;
var
  Last, Key, Index, I: Integer;
begin
  Last := Start;
  if (Last < High(Values)) and (Values[Last + 1] < Values[Last]) then
  begin
    // Tylko serię ściśle malejącą da się odwrócić stabilnie.
    while (Last < High(Values)) and (Values[Last + 1] < Values[Last]) do
      Inc(Last);
    ReverseRange(Values, Start, Last);
  end
  else
    while (Last < High(Values)) and (Values[Last + 1] >= Values[Last]) do
      Inc(Last);
  // Zbyt krótką serię wydłużamy przez wstawianie binarne.
  while (Last < High(Values)) and (Last - Start + 1 < MinRun) do
  begin
    Inc(Last);
    Key := Values[Last];
    Index := FindBoundary(Values, Start, Last, Key, True);
    for I := Last downto Index + 1 do
      Values[I] := Values[I - 1];
    Values[Index] := Key;
  end;
  Result.Start := Start;
  Result.Length := Last - Start + 1;
end;

procedure MergeRanges(var Values: TValues; Start, Middle, EndIndex: Integer);
var
  Buffer: TValues;
  I, J, K, Stop, LeftWins, RightWins: Integer;
begin
  Buffer := Copy(Values, Start, Middle - Start);
  I := 0;
  J := Middle;
  K := Start;
  LeftWins := 0;
  RightWins := 0;
  while (I < Length(Buffer)) and (J < EndIndex) do
    if Buffer[I] <= Values[J] then
    begin
      Inc(LeftWins);
      RightWins := 0;
      Stop := I + 1;
      if LeftWins >= MinGallop then
        Stop := FindBlockEnd(Buffer, Stop, Length(Buffer), Values[J], True);
      Move(Buffer[I], Values[K], (Stop - I) * SizeOf(Integer));
      Inc(K, Stop - I);
      I := Stop;
    end
    else
    begin
      Inc(RightWins);
      LeftWins := 0;
      Stop := J + 1;
      if RightWins >= MinGallop then
        Stop := FindBlockEnd(Values, Stop, EndIndex, Buffer[I], False);
      Move(Values[J], Values[K], (Stop - J) * SizeOf(Integer));
      Inc(K, Stop - J);
      J := Stop;
    end;
  if I < Length(Buffer) then
    Move(Buffer[I], Values[K], (Length(Buffer) - I) * SizeOf(Integer));
end;

procedure MergeRuns(var Values: TValues; var Runs: TRuns; Index: Integer);
var
  Left, Right: TRun;
begin
  Left := Runs[Index];
  Right := Runs[Index + 1];
  MergeRanges(Values, Left.Start, Right.Start, Right.Start + Right.Length);
  Runs[Index].Length := Left.Length + Right.Length;
  Delete(Runs, Index + 1, 1);
end;

// Seria ma być dłuższa niż dwie następne razem.
function IsTooShort(const Runs: TRuns; I: Integer): Boolean;
begin
  Result := (I >= 0) and
    (Runs[I].Length <= Runs[I + 1].Length + Runs[I + 2].Length);
end;

procedure BalanceStack(var Values: TValues; var Runs: TRuns);
var
  Top: Integer;
begin
  while Length(Runs) > 1 do
  begin
    Top := High(Runs);
    if IsTooShort(Runs, Top - 2) or IsTooShort(Runs, Top - 3) then
    begin
      // Środkową serię scalamy z krótszą sąsiadką.
      if Runs[Top - 2].Length < Runs[Top].Length then
        MergeRuns(Values, Runs, Top - 2)
      else
        MergeRuns(Values, Runs, Top - 1);
    end
    else if Runs[Top - 1].Length <= Runs[Top].Length then
      MergeRuns(Values, Runs, Top - 1)
    else
      Break;
  end;
end;

procedure Timsort(var Values: TValues);
var
  Runs: TRuns = nil;
  Run: TRun;
  MinRun, Start: Integer;
begin
  MinRun := Length(Values);
  while MinRun >= MinMerge do
    MinRun := (MinRun + 1) div 2;
  Start := 0;
  while Start < Length(Values) do
  begin
    Run := BuildRun(Values, Start, MinRun);
    Insert(Run, Runs, Length(Runs));
    Inc(Start, Run.Length);
    BalanceStack(Values, Runs);
  end;
  while Length(Runs) > 1 do
    MergeRuns(Values, Runs, Length(Runs) - 2);
end;

var
  Values: TValues;
  Count, I: Integer;
begin
  Read(Count);
  SetLength(Values, Count);
  for I := 0 to Count - 1 do
    Read(Values[I]);

  Timsort(Values);

  for I := 0 to Count - 1 do
  begin
    if I > 0 then
      Write(' ');
    Write(Values[I]);
  end;
  WriteLn;
end.
