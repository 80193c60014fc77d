' Zegary Lamporta i wektorowe: nadają znaczniki zdarzeniom n procesów.
' Wejście: n, m, q, potem m zdarzeń (proces, numer wysłania lub -1) i q par.
' Wyjście: znaczniki zdarzeń, a dla pary x y: TAK, gdy x poprzedza y, lub NIE.
Option Strict On

Imports System
Imports System.Linq

Class LamportClock
    Private _time As Integer

    ' Zwraca znacznik, który przy wysyłaniu dołączamy do wiadomości.
    Public Function RecordEvent() As Integer
        _time += 1
        Return _time
    End Function

    Public Function ReceiveMessage(timestamp As Integer) As Integer
        _time = Math.Max(_time, timestamp)
        Return RecordEvent()
    End Function
End Class

Class VectorClock
    Private ReadOnly _process As Integer
    ' Licznik i mówi, ile zdarzeń procesu i należy do naszej przeszłości.
    Private ReadOnly _counters As Integer()

    Public Sub New(process As Integer, processCount As Integer)
        _process = process
        _counters = New Integer(processCount - 1) {}
    End Sub

    Public Function RecordEvent() As Integer()
        _counters(_process) += 1
        ' Kopia chroni znacznik przed dalszymi zmianami zegara.
        Return _counters.ToArray()
    End Function

    Public Function ReceiveMessage(timestamp As Integer()) As Integer()
        For i As Integer = 0 To _counters.Length - 1
            _counters(i) = Math.Max(_counters(i), timestamp(i))
        Next
        Return RecordEvent()
    End Function

    Public Shared Function HappenedBefore(first As Integer(),
                                          second As Integer()) As Boolean
        For i As Integer = 0 To first.Length - 1
            If first(i) > second(i) Then
                Return False
            End If
        Next
        Return Not first.SequenceEqual(second)
    End Function
End Class

Module Program
    Const NoSource As Integer = -1

    Function ReadNumbers() As Integer()
        Dim tokens As String() = Console.ReadLine().Trim().Split()
        Return Array.ConvertAll(tokens, Function(token) Integer.Parse(token))
    End Function

    ' Wczytuje zdarzenia, wypisuje ich znaczniki i zwraca same wektory.
    Function ReplayEvents(n As Integer, eventCount As Integer) As Integer()()
        Dim lamportClocks(n - 1) As LamportClock
        Dim vectorClocks(n - 1) As VectorClock
        For p As Integer = 0 To n - 1
            lamportClocks(p) = New LamportClock()
            vectorClocks(p) = New VectorClock(p, n)
        Next
        Dim times(eventCount - 1) As Integer
        Dim vectors(eventCount - 1)() As Integer
        For i As Integer = 0 To eventCount - 1
            Dim numbers As Integer() = ReadNumbers()
            Dim p As Integer = numbers(0)
            Dim source As Integer = numbers(1)
            If source = NoSource Then
                times(i) = lamportClocks(p).RecordEvent()
                vectors(i) = vectorClocks(p).RecordEvent()
            Else
                times(i) = lamportClocks(p).ReceiveMessage(times(source))
                vectors(i) = vectorClocks(p).ReceiveMessage(vectors(source))
            End If
            Console.WriteLine(String.Join(" ", vectors(i).Prepend(times(i))))
        Next
        Return vectors
    End Function

    Sub Main()
        Dim header As Integer() = ReadNumbers()
        Dim vectors As Integer()() = ReplayEvents(header(0), header(1))
        Dim queryCount As Integer = header(2)
        For i As Integer = 1 To queryCount
            Dim pair As Integer() = ReadNumbers()
            Dim isBefore As Boolean =
                VectorClock.HappenedBefore(vectors(pair(0)), vectors(pair(1)))
            Console.WriteLine(If(isBefore, "TAK", "NIE"))
        Next
    End Sub
End Module
