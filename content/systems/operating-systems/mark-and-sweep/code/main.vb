' Sterta z odśmiecaniem metodą „oznacz i zamieć”.
' Wejście: c, r, q, a potem q poleceń: new, root i b, field a i b lub gc.
' Wyjście: dla new adres obiektu albo -1, dla gc liczba zwolnionych obiektów.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Linq

Class MarkSweepHeap
    Public Const NullAddress As Integer = -1

    Private Class Cell
        Public ReadOnly Fields As Integer() = {NullAddress, NullAddress}
        Public Marked As Boolean
    End Class

    Private ReadOnly _cells As Cell()
    Private ReadOnly _roots As Integer()
    Private ReadOnly _freeList As New Queue(Of Integer)

    Public Sub New(capacity As Integer, rootCount As Integer)
        _cells = New Cell(capacity - 1) {}
        For address As Integer = 0 To capacity - 1
            _cells(address) = New Cell()
        Next
        _roots = Enumerable.Repeat(NullAddress, rootCount).ToArray()
        SweepCells()
    End Sub

    Public Sub SetRoot(index As Integer, target As Integer)
        _roots(index) = target
    End Sub

    Public Sub SetField(address As Integer, index As Integer, target As Integer)
        _cells(address).Fields(index) = target
    End Sub

    ' Zwraca NullAddress, gdy całą stertę zajmują żywe obiekty.
    Public Function AllocateObject() As Integer
        If _freeList.Count = 0 AndAlso CollectGarbage() = 0 Then
            Return NullAddress
        End If
        Dim address As Integer = _freeList.Dequeue()
        _cells(address) = New Cell()
        Return address
    End Function

    ' Zwraca liczbę zwolnionych obiektów.
    Public Function CollectGarbage() As Integer
        Dim freeBefore As Integer = _freeList.Count
        MarkReachable()
        SweepCells()
        Return _freeList.Count - freeBefore
    End Function

    Private Sub MarkReachable()
        Dim stack As New Stack(Of Cell)
        MarkTargets(_roots, stack)
        While stack.Count > 0
            MarkTargets(stack.Pop().Fields, stack)
        End While
    End Sub

    Private Sub MarkTargets(targets As Integer(), stack As Stack(Of Cell))
        For Each address As Integer In targets
            ' Bit sprawia, że nawet obiekt z cyklu trafia na stos tylko raz.
            If address <> NullAddress AndAlso Not _cells(address).Marked Then
                _cells(address).Marked = True
                stack.Push(_cells(address))
            End If
        Next
    End Sub

    Private Sub SweepCells()
        ' Dotąd wolne komórki są nieoznaczone, więc wrócą na listę.
        _freeList.Clear()
        For address As Integer = 0 To _cells.Length - 1
            If Not _cells(address).Marked Then
                _freeList.Enqueue(address)
            End If
            _cells(address).Marked = False
        Next
    End Sub
End Class

Module Program
    Function ReadTokens() As String()
        Dim line As String = Console.ReadLine()
        Return line.Split(" "c, StringSplitOptions.RemoveEmptyEntries)
    End Function

    Function ParseNumbers(tokens As IEnumerable(Of String)) As Integer()
        Return tokens.Select(Function(token) Integer.Parse(token)).ToArray()
    End Function

    Sub Main()
        Dim header As Integer() = ParseNumbers(ReadTokens())
        Dim heap As New MarkSweepHeap(header(0), header(1))
        Dim commandCount As Integer = header(2)
        For i As Integer = 1 To commandCount
            Dim tokens As String() = ReadTokens()
            Dim operands As Integer() = ParseNumbers(tokens.Skip(1))
            Select Case tokens(0)
                Case "new"
                    Console.WriteLine(heap.AllocateObject())
                Case "root"
                    heap.SetRoot(operands(0), operands(1))
                Case "field"
                    heap.SetField(operands(0), operands(1), operands(2))
                Case "gc"
                    Console.WriteLine(heap.CollectGarbage())
            End Select
        Next
    End Sub
End Module
