' Algorytm bankiera: spełnia żądanie, jeśli stan pozostanie bezpieczny.
' Wejście: n, m, q, wolne zasoby, n wierszy (przydział, maksimum), q żądań.
' Wyjście: ciąg bezpieczny lub BRAK, potem decyzje TAK, NIE, BRAK lub LIMIT.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Enum Decision
    Granted
    Unsafe
    Unavailable
    OverLimit
End Enum

Class Process
    Public ReadOnly Allocation As Integer()
    Public ReadOnly Need As Integer()

    Public Sub New(allocation As Integer(), maximum As Integer())
        Me.Allocation = allocation
        Need = maximum.Zip(allocation, Function(a, b) a - b).ToArray()
    End Sub
End Class

Class Banker
    Private ReadOnly _available As Integer()
    Private ReadOnly _processes As Process()

    Public Sub New(available As Integer(), processes As Process())
        _available = available
        _processes = processes
    End Sub

    ' Zwraca Nothing w stanie niebezpiecznym.
    Public Function FindSafeSequence() As List(Of Integer)
        Dim work As Integer() = _available.ToArray()
        Dim pending = Enumerable.Range(0, _processes.Length).ToList()
        Dim sequence As New List(Of Integer)
        While pending.Count > 0
            Dim id As Integer = pending.FirstOrDefault(
                Function(i) IsWithin(_processes(i).Need, work), -1)
            If id = -1 Then
                Return Nothing
            End If
            ' Zasobów w work nie ubywa, więc wyboru nie trzeba cofać.
            For j As Integer = 0 To work.Length - 1
                work(j) += _processes(id).Allocation(j)
            Next
            pending.Remove(id)
            sequence.Add(id)
        End While
        Return sequence
    End Function

    Public Function RequestResources(id As Integer,
                                     amounts As Integer()) As Decision
        If Not IsWithin(amounts, _processes(id).Need) Then
            Return Decision.OverLimit
        End If
        If Not IsWithin(amounts, _available) Then
            Return Decision.Unavailable
        End If
        MoveResources(_processes(id), amounts, 1)
        If FindSafeSequence() Is Nothing Then
            MoveResources(_processes(id), amounts, -1)
            Return Decision.Unsafe
        End If
        Return Decision.Granted
    End Function

    ' Znak 1 przydziela zasoby, a -1 cofa przydział.
    Private Sub MoveResources(process As Process, amounts As Integer(),
                              sign As Integer)
        For j As Integer = 0 To amounts.Length - 1
            _available(j) -= sign * amounts(j)
            process.Need(j) -= sign * amounts(j)
            process.Allocation(j) += sign * amounts(j)
        Next
    End Sub

    Private Shared Function IsWithin(amounts As Integer(),
                                     limits As Integer()) As Boolean
        Return amounts.Zip(limits).All(Function(pair) pair.First <= pair.Second)
    End Function
End Class

Module Program
    Function ReadNumbers() As Integer()
        Dim tokens As String() = Console.ReadLine().Split(
            " "c, StringSplitOptions.RemoveEmptyEntries)
        Return Array.ConvertAll(tokens, Function(token) Integer.Parse(token))
    End Function

    Function ReadBanker(n As Integer, m As Integer) As Banker
        Dim available As Integer() = ReadNumbers()
        Dim processes(n - 1) As Process
        For i As Integer = 0 To n - 1
            Dim vectors As Integer()() = ReadNumbers().Chunk(m).ToArray()
            processes(i) = New Process(vectors(0), vectors(1))
        Next
        Return New Banker(available, processes)
    End Function

    Sub Main()
        Dim labels As String() = {"TAK", "NIE", "BRAK", "LIMIT"}
        Dim header As Integer() = ReadNumbers()
        Dim requestCount As Integer = header(2)
        Dim banker As Banker = ReadBanker(header(0), header(1))
        Dim sequence As List(Of Integer) = banker.FindSafeSequence()
        Console.WriteLine(
            If(sequence Is Nothing, "BRAK", String.Join(" ", sequence)))
        For i As Integer = 1 To requestCount
            Dim row As Integer() = ReadNumbers()
            Dim amounts As Integer() = row.Skip(1).ToArray()
            Console.WriteLine(labels(banker.RequestResources(row(0), amounts)))
        Next
    End Sub
End Module
