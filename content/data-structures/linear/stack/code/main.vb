' Stos w tablicy, która po zapełnieniu podwaja długość.
' Wejście: q, a potem q poleceń: push x, pop, top lub size.
' Wyjście: odpowiedzi na pop, top i size; BRAK, gdy nie ma szczytu.
Option Strict On

Imports System

Class Stack(Of T)
    Private Const InitialCapacity As Integer = 4

    Private _items(InitialCapacity - 1) As T
    Private _size As Integer ' Zarazem indeks pierwszej wolnej komórki.

    Public ReadOnly Property Size As Integer
        Get
            Return _size
        End Get
    End Property

    Public Sub Push(value As T)
        If _size = _items.Length Then
            Array.Resize(_items, 2 * _size)
        End If
        _items(_size) = value
        _size += 1
    End Sub

    Public Function Top() As T
        If _size = 0 Then
            Throw New InvalidOperationException("stack is empty")
        End If
        Return _items(_size - 1)
    End Function

    Public Function Pop() As T
        Dim value As T = Top()
        _size -= 1
        ' Pozostawiona referencja nie pozwoliłaby zwolnić obiektu.
        _items(_size) = Nothing
        Return value
    End Function
End Class

Module Program
    Sub Main()
        Dim stack As New Stack(Of Long)
        Dim commandCount As Integer = Integer.Parse(Console.ReadLine())
        For i As Integer = 1 To commandCount
            Dim tokens As String() = Console.ReadLine().Split()
            If tokens(0) = "push" Then
                stack.Push(Long.Parse(tokens(1)))
            ElseIf tokens(0) = "size" Then
                Console.WriteLine(stack.Size)
            ElseIf stack.Size = 0 Then
                Console.WriteLine("BRAK")
            ElseIf tokens(0) = "pop" Then
                Console.WriteLine(stack.Pop())
            Else
                Console.WriteLine(stack.Top())
            End If
        Next
    End Sub
End Module
