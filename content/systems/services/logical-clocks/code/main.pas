// Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
// Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
// Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
program Main;

{$mode objfpc}{$H+}
{$modeswitch advancedrecords}

uses
  Math;

const
  NoSource = -1;

type
  TVector = array of Integer;

  TLamportClock = record
    Time: Integer;
    function RecordEvent: Integer;
    function ReceiveMessage(Timestamp: Integer): Integer;
  end;

  TVectorClock = record
    Process: Integer;
    // Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
    Counters: TVector;
    function RecordEvent: TVector;
    function ReceiveMessage(const Timestamp: TVector): TVector;
  end;

// Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości.
function TLamportClock.RecordEvent: Integer;
begin
  Inc(Time);
  Result := Time;
end;

function TLamportClock.ReceiveMessage(Timestamp: Integer): Integer;
begin
  Time := Max(Time, Timestamp);
  Result := RecordEvent;
end;

function TVectorClock.RecordEvent: TVector;
begin
  Inc(Counters[Process]);
  // Samo przypisanie tablicy dynamicznej nie kopiuje jej elementów.
  Result := Copy(Counters);
end;

function TVectorClock.ReceiveMessage(const Timestamp: TVector): TVector;
var
  I: Integer;
begin
  for I := 0 to High(Counters) do
    Counters[I] := Max(Counters[I], Timestamp[I]);
  Result := RecordEvent;
end;

function HappenedBefore(const First, Second: TVector): Boolean;
var
  I: Integer;
begin
  Result := False;
  for I := 0 to High(First) do
    if First[I] > Second[I] then
      Exit(False)
    else if First[I] < Second[I] then
      Result := True;
end;

var
  LamportClocks: array of TLamportClock;
  VectorClocks: array of TVectorClock;
  Times: array of Integer;
  Vectors: array of TVector;
  ProcessCount, EventCount, QueryCount: Integer;
  P, Source, Counter, X, Y, I: Integer;
begin
  Read(ProcessCount, EventCount, QueryCount);
  // SetLength zeruje nowe elementy, a z nimi wszystkie liczniki.
  SetLength(LamportClocks, ProcessCount);
  SetLength(VectorClocks, ProcessCount);
  for P := 0 to ProcessCount - 1 do
  begin
    VectorClocks[P].Process := P;
    SetLength(VectorClocks[P].Counters, ProcessCount);
  end;
  SetLength(Times, EventCount);
  SetLength(Vectors, EventCount);
  for I := 0 to EventCount - 1 do
  begin
    Read(P, Source);
    if Source = NoSource then
    begin
      Times[I] := LamportClocks[P].RecordEvent;
      Vectors[I] := VectorClocks[P].RecordEvent;
    end
    else
    begin
      Times[I] := LamportClocks[P].ReceiveMessage(Times[Source]);
      Vectors[I] := VectorClocks[P].ReceiveMessage(Vectors[Source]);
    end;
    Write(Times[I]);
    for Counter in Vectors[I] do
      Write(' ', Counter);
    WriteLn;
  end;
  for I := 1 to QueryCount do
  begin
    Read(X, Y);
    if HappenedBefore(Vectors[X], Vectors[Y]) then
      WriteLn('TAK')
    else
      WriteLn('NIE');
  end;
end.
