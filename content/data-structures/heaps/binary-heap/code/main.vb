' Kopiec binarny: kolejka priorytetowa wydająca najmniejszy klucz.
' Wejście: n, n kluczy, q, a potem q poleceń: push, pop, top, remove, change.
' Wyjście: minima dla pop i top, BRAK przy braku klucza, na końcu tablica.
Option Strict On

Imports System
Imports System.Collections.Generic
Imports System.Globalization

Class BinaryHeap(Of T As IComparable(Of T))
    Private ReadOnly keys As List(Of T)

    ' Buduje kopiec od dołu, w czasie O(n).
    Public Sub New(initialKeys As IEnumerable(Of T))
        keys = New List(Of T)(initialKeys)
        For i As Integer = Count \ 2 - 1 To 0 Step -1
            SiftDown(i)
        Next
    End Sub

    Public ReadOnly Property Count As Integer
        Get
            Return keys.Count
        End Get
    End Property

    Public Function GetKeys() As IEnumerable(Of T)
        Return keys.AsReadOnly()
    End Function

    Public Function Top() As T
        If Count = 0 Then
            Throw New InvalidOperationException("heap is empty")
        End If
        Return keys(0)
    End Function

    Public Sub Push(key As T)
        keys.Add(key)
        SiftUp(Count - 1)
    End Sub

    Public Function Pop() As T
        Dim minimum As T = Top()
        keys(0) = keys(Count - 1)
        keys.RemoveAt(Count - 1)
        SiftDown(0)
        Return minimum
    End Function

    ' Szuka klucza w czasie O(n); gdy go nie ma, zwraca -1.
    Public Function FindIndex(key As T) As Integer
        Return keys.IndexOf(key)
    End Function

    ' Zmiana i usunięcie wymagają indeksu istniejącego elementu.
    Public Sub ChangeKey(i As Integer, key As T)
        keys(i) = key
        ' Najwyżej jedno z dwóch przesiewań coś przestawi.
        SiftUp(i)
        SiftDown(i)
    End Sub

    Public Sub RemoveAt(i As Integer)
        Dim lastKey As T = keys(Count - 1)
        keys.RemoveAt(Count - 1)
        If i < Count Then
            ChangeKey(i, lastKey)
        End If
    End Sub

    Private Function IsLess(i As Integer, j As Integer) As Boolean
        Return keys(i).CompareTo(keys(j)) < 0
    End Function

    Private Sub SwapKeys(i As Integer, j As Integer)
        Dim key As T = keys(i)
        keys(i) = keys(j)
        keys(j) = key
    End Sub

    Private Sub SiftUp(i As Integer)
        While i > 0
            Dim parent As Integer = (i - 1) \ 2
            If Not IsLess(i, parent) Then
                Exit While
            End If
            SwapKeys(i, parent)
            i = parent
        End While
    End Sub

    Private Sub SiftDown(i As Integer)
        While 2 * i + 1 < Count
            ' Tylko mniejsze dziecko może stanąć nad swoim rodzeństwem.
            Dim child As Integer = 2 * i + 1
            If child + 1 < Count AndAlso IsLess(child + 1, child) Then
                child += 1
            End If
            If Not IsLess(child, i) Then
                Exit While
            End If
            SwapKeys(i, child)
            i = child
        End While
    End Sub
End Class

Module Program
    Sub Main()
        CultureInfo.CurrentCulture = CultureInfo.InvariantCulture
        Dim tokens As New Queue(Of String)(Console.In.ReadToEnd().Split(
            Array.Empty(Of Char)(), StringSplitOptions.RemoveEmptyEntries))
        Dim n As Integer = Integer.Parse(tokens.Dequeue())
        Dim keys(n - 1) As Long
        For i As Integer = 0 To n - 1
            keys(i) = Long.Parse(tokens.Dequeue())
        Next
        Dim heap As New BinaryHeap(Of Long)(keys)

        Dim q As Integer = Integer.Parse(tokens.Dequeue())
        For i As Integer = 1 To q
            Dim command As String = tokens.Dequeue()
            If command = "push" Then
                heap.Push(Long.Parse(tokens.Dequeue()))
            ElseIf command = "remove" Then
                Dim key As Long = Long.Parse(tokens.Dequeue())
                Dim index As Integer = heap.FindIndex(key)
                If index < 0 Then
                    Console.WriteLine("BRAK")
                Else
                    heap.RemoveAt(index)
                End If
            ElseIf command = "change" Then
                Dim key As Long = Long.Parse(tokens.Dequeue())
                Dim newKey As Long = Long.Parse(tokens.Dequeue())
                Dim index As Integer = heap.FindIndex(key)
                If index < 0 Then
                    Console.WriteLine("BRAK")
                Else
                    heap.ChangeKey(index, newKey)
                End If
            ElseIf heap.Count = 0 Then
                Console.WriteLine("BRAK")
            Else
                Console.WriteLine(If(command = "pop", heap.Pop(), heap.Top()))
            End If
        Next
        Console.WriteLine(String.Join(" ", heap.GetKeys()))
    End Sub
End Module
